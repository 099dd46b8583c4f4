import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Zone } from '@/api/generated';
import { Card, Slider, type SliderRange, SwitchRow } from '@/components/ui';
import { SensorNotice } from '@/features/automation/components/sensor-notice';
import { useAutomationSettings } from '@/features/automation/hooks/use-automation-settings';
import { useSensorStatus } from '@/features/automation/hooks/use-sensor-status';

const DEFAULT_LUX_TARGET = 500;
const LUX_RANGE: SliderRange = {
  min: 100,
  max: 1000,
  step: 10,
  tapStep: 50,
  hapticStep: 50,
  accessibilityStep: 50,
};

export function ConstantLightCard({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const { settings, commitChanges, isPending, isDisabled } = useAutomationSettings(zone);
  const sensorStatus = useSensorStatus(zone, 'lux');
  const [previousTarget, setPreviousTarget] = useState(DEFAULT_LUX_TARGET);
  if (zone.lights.count === 0) {
    return null;
  }

  const { luxTarget, daylightHarvest } = settings;
  const targetStatus = zone.mode === 'auto' ? 'appliesInAuto' : 'paused';
  const status = t(`automation.constantLight.${luxTarget === null ? 'noTarget' : targetStatus}`);
  const description =
    sensorStatus === 'online' && zone.lux !== null
      ? t('automation.constantLight.measured', { status, lux: Math.round(zone.lux) })
      : status;

  function toggleTarget(isOn: boolean) {
    setPreviousTarget(luxTarget ?? previousTarget);
    commitChanges({ luxTarget: isOn ? previousTarget : null });
  }

  return (
    <Card className="gap-3">
      <SwitchRow
        isHeading
        label={t('automation.constantLight.title')}
        description={description}
        isOn={luxTarget !== null}
        onChange={toggleTarget}
        isLoading={isPending}
        isDisabled={isDisabled}
      />
      <SensorNotice zone={zone} type="lux" />
      {luxTarget !== null && (
        <View>
          <Slider
            testID="lux"
            label={t('automation.constantLight.target')}
            color="chart-amber"
            range={LUX_RANGE}
            value={luxTarget}
            formatValue={(lux) => t('automation.constantLight.lux', { lux })}
            onChange={(lux) => commitChanges({ luxTarget: lux })}
            isLoading={isPending}
            isDisabled={isDisabled}
          />
          <SwitchRow
            label={t('automation.constantLight.daylightHarvest')}
            description={t(
              `automation.constantLight.daylightHarvest${daylightHarvest ? 'On' : 'Off'}`,
            )}
            isOn={daylightHarvest}
            onChange={(isOn) => commitChanges({ daylightHarvest: isOn })}
            isDisabled={isDisabled}
          />
        </View>
      )}
    </Card>
  );
}
