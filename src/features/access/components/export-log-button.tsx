import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccessLogFilters } from '@/api/cache';
import { getErrorMessage } from '@/api/errors';
import { exportAccessEvents } from '@/api/generated';
import { IconButton, showToast, Spinner } from '@/components/ui';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { useIsOnline } from '@/lib/connection';
import { useAdapters } from '@/platform';

const EXPORT_TIMEOUT_MS = 120_000;
const BYTE_ORDER_MARK = '\uFEFF';

async function downloadCsv(siteId: string, filters: AccessLogFilters): Promise<string> {
  const { data } = await exportAccessEvents({
    path: { siteId },
    query: filters,
    // With 'text', axios would not parse an error body. A body that is not JSON stays a string.
    responseType: 'json',
    timeout: EXPORT_TIMEOUT_MS,
    throwOnError: true,
  });
  // Some platforms' decoders strip the mark, which Excel needs to detect UTF-8.
  return data.startsWith(BYTE_ORDER_MARK) ? data : BYTE_ORDER_MARK + data;
}

type ExportLogButtonProps = { siteId: string; filters: AccessLogFilters };

export function ExportLogButton({ siteId, filters }: ExportLogButtonProps) {
  const { t } = useTranslation();
  const { shareFile } = useAdapters();
  const isOnline = useIsOnline();
  const { today } = useSiteClock(siteId);
  const label = t('access.log.export');
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const content = await downloadCsv(siteId, filters);
      await shareFile({ fileName: `access-log-${today}.csv`, mimeType: 'text/csv', content });
    },
    onError: (error) =>
      showToast({
        title: t('access.log.exportFailed'),
        message: getErrorMessage(error),
        tone: 'danger',
      }),
  });

  return isPending ? (
    <View accessible role="progressbar" aria-label={label} className="size-11 justify-center">
      <Spinner />
    </View>
  ) : (
    <IconButton
      icon="export-variant"
      label={label}
      isDisabled={!isOnline}
      onPress={() => mutate()}
    />
  );
}
