import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { Banner, Card, SwitchRow, Text } from '@/components/ui';
import { useAutomationSettings } from '@/features/automation/hooks/use-automation-settings';

export function LearningCard({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const { settings, commitChanges, isPending, isDisabled } = useAutomationSettings(zone);

  return (
    <Card className="gap-3">
      <SwitchRow
        isHeading
        label={t('occupancy.learning.title')}
        description={t('occupancy.learning.description')}
        isOn={settings.learnFromOccupancy}
        onChange={(learnFromOccupancy) => commitChanges({ learnFromOccupancy })}
        isLoading={isPending}
        isDisabled={isDisabled}
      />
      <Text variant="caption" color="muted">
        {t('occupancy.learning.explanation')}
      </Text>
      {zone.aircon.count === 0 && <Banner tone="info" message={t('occupancy.learning.noAircon')} />}
    </Card>
  );
}
