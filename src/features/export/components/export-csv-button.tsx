import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { IconButton, showToast, Spinner } from '@/components/ui';
import { useIsOnline } from '@/lib/connection';
import { useAdapters } from '@/platform';

const BYTE_ORDER_MARK = '\uFEFF';
const REQUEST_OPTIONS = {
  // With 'text', axios would not parse an error body. A body that is not JSON stays a string.
  responseType: 'json',
  timeout: 120_000,
  throwOnError: true,
} as const;

type ExportCsvButtonProps = {
  label: string;
  errorTitle: string;
  fileName: string;
  /** Calls a generated export operation, passing `options` on to it. */
  requestCsv: (options: typeof REQUEST_OPTIONS) => Promise<{ data: string }>;
};

/** Downloads a CSV file and opens the share sheet with it. */
export function ExportCsvButton({ label, errorTitle, fileName, requestCsv }: ExportCsvButtonProps) {
  const { shareFile } = useAdapters();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const { data } = await requestCsv(REQUEST_OPTIONS);
      // Some platforms' decoders strip the mark, which Excel needs to detect UTF-8.
      const content = data.startsWith(BYTE_ORDER_MARK) ? data : BYTE_ORDER_MARK + data;
      await shareFile({ fileName, mimeType: 'text/csv', content });
    },
    onError: (error) =>
      showToast({ title: errorTitle, message: getErrorMessage(error), tone: 'danger' }),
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
