import { useTranslation } from 'react-i18next';

import { exportEnergy } from '@/api/generated';
import { buildExportFileName, type ReportProps } from '@/features/energy/report';
import { ExportCsvButton } from '@/features/export/components/export-csv-button';

export function ExportEnergyButton({ siteId, report, query }: ReportProps) {
  const { t } = useTranslation();
  // A cached report of the current period can date from before the site's midnight.
  const exportQuery = { ...query, date: report.firstDate };

  return (
    <ExportCsvButton
      label={t('energy.export')}
      errorTitle={t('energy.exportFailed')}
      fileName={buildExportFileName(report, query.meterId)}
      requestCsv={(options) => exportEnergy({ ...options, path: { siteId }, query: exportQuery })}
    />
  );
}
