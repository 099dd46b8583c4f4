import { useTranslation } from 'react-i18next';

import type { AlertState } from '@/api/generated';
import { EmptyState } from '@/components/ui';

type AlertsEmptyStateProps = { state: AlertState; isFiltered: boolean; onClearFilter: () => void };

export function AlertsEmptyState({ state, isFiltered, onClearFilter }: AlertsEmptyStateProps) {
  const { t } = useTranslation();
  const textKey = isFiltered ? 'filtered' : state;
  const clearAction = {
    label: t('alerts.filters.clear'),
    variant: 'card',
    onPress: onClearFilter,
  } as const;

  return (
    <EmptyState
      title={t(`alerts.empty.${textKey}.title`)}
      message={t(`alerts.empty.${textKey}.message`)}
      action={isFiltered ? clearAction : undefined}
    />
  );
}
