import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlertState } from '@/api/generated';
import { EmptyState, Icon } from '@/components/ui';

function AllClearArtwork() {
  return (
    <View className="rounded-full bg-success-surface p-5">
      <View className="rounded-full bg-primary p-5">
        <Icon name="shield-check" size={48} color="on-primary" />
      </View>
    </View>
  );
}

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
      artwork={textKey === 'open' ? <AllClearArtwork /> : undefined}
      title={t(`alerts.empty.${textKey}.title`)}
      message={t(`alerts.empty.${textKey}.message`)}
      action={isFiltered ? clearAction : undefined}
    />
  );
}
