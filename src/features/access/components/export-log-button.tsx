import { useTranslation } from 'react-i18next';

import type { AccessLogFilters } from '@/api/cache';
import { exportAccessEvents } from '@/api/generated';
import { ExportCsvButton } from '@/features/export/components/export-csv-button';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';

type ExportLogButtonProps = { siteId: string; filters: AccessLogFilters };

export function ExportLogButton({ siteId, filters }: ExportLogButtonProps) {
  const { t } = useTranslation();
  const { today } = useSiteClock(siteId);

  return (
    <ExportCsvButton
      label={t('access.log.export')}
      errorTitle={t('access.log.exportFailed')}
      fileName={`access-log-${today}.csv`}
      requestCsv={(options) => exportAccessEvents({ ...options, path: { siteId }, query: filters })}
    />
  );
}
