import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { AlertState } from '@/api/generated';
import { Chip } from '@/components/ui';
import { useOpenAlertCount } from '@/features/alerts/hooks/use-alerts';

const ALERT_STATES = ['open', 'acked', 'cleared'] as const;

type StateFilterChipsProps = {
  siteId: string;
  value: AlertState;
  onChange: (state: AlertState) => void;
};

export function StateFilterChips({ siteId, value, onChange }: StateFilterChipsProps) {
  const { t } = useTranslation();
  const openCount = useOpenAlertCount(siteId);

  function getLabel(state: AlertState): string {
    return state === 'open' && openCount > 0
      ? t('alerts.filters.openCount', { count: openCount })
      : t(`alerts.states.${state}`);
  }

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4">
      <View
        role="radiogroup"
        aria-label={t('alerts.filters.state')}
        className="flex-row gap-2 px-4"
      >
        {ALERT_STATES.map((state) => (
          <Chip
            key={state}
            label={getLabel(state)}
            isSelected={state === value}
            onPress={() => onChange(state)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
