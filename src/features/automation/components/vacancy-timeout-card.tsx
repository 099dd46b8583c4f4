import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { Card, ChoiceChips, Slider, type SliderRange, Text } from '@/components/ui';
import { SensorNotice } from '@/features/automation/components/sensor-notice';
import { useAutomationSettings } from '@/features/automation/hooks/use-automation-settings';

const PRESET_MINUTES = [5, 10, 20, 30];
const TIMEOUT_RANGE: SliderRange = {
  min: 1,
  max: 120,
  step: 1,
  tapStep: 5,
  hapticStep: 5,
  accessibilityStep: 5,
};

export function VacancyTimeoutCard({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const { settings, stageChanges, commitChanges, isPending, isDisabled } =
    useAutomationSettings(zone);
  if (zone.lights.count === 0 && zone.aircon.count === 0) {
    return null;
  }

  const formatMinutes = (minutes: number) => t('automation.vacancy.minutes', { minutes });
  const saveTimeout = (vacancyTimeoutMin: number) => commitChanges({ vacancyTimeoutMin });

  return (
    <Card className="gap-2">
      <Slider
        testID="vacancy"
        label={t('automation.vacancy.title')}
        labelVariant="heading"
        color="chart-lime"
        range={TIMEOUT_RANGE}
        value={settings.vacancyTimeoutMin}
        formatValue={formatMinutes}
        onChange={saveTimeout}
        onStep={(vacancyTimeoutMin) => stageChanges({ vacancyTimeoutMin })}
        isLoading={isPending}
        isDisabled={isDisabled}
      />
      <ChoiceChips
        label={t('automation.vacancy.presets')}
        options={PRESET_MINUTES.map((value) => ({ value, label: formatMinutes(value) }))}
        value={settings.vacancyTimeoutMin}
        onChange={saveTimeout}
        isDisabled={isDisabled}
      />
      <Text variant="caption" color="muted">
        {t('automation.vacancy.description')}
      </Text>
      <SensorNotice zone={zone} type="pir" />
    </Card>
  );
}
