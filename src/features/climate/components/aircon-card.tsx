import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { Badge, Banner, Card, Stepper, SwitchRow } from '@/components/ui';
import { AIRCON_MODE_COLORS } from '@/features/climate/aircon-settings';
import { describeAirconStatus } from '@/features/climate/aircon-status';
import { AirconModeFields } from '@/features/climate/components/aircon-mode-fields';
import { SetpointDial } from '@/features/climate/components/setpoint-dial';
import { SetpointLimitNote } from '@/features/climate/components/setpoint-limit-note';
import { useAirconControl } from '@/features/climate/hooks/use-aircon-control';
import { formatDeviceNames } from '@/features/commands/device-names';
import { useZoneDevices } from '@/features/devices/hooks/use-devices';

const MAX_NAMED_UNIT_COUNT = 3;

export function AirconCard({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const control = useAirconControl(zone);
  const { data: devices = [] } = useZoneDevices(zone.siteId, zone.id);
  const { aircon, temperatureC } = zone;
  if (aircon.count === 0) {
    return null;
  }

  const { settings, range, isOn, isPending, stageChanges, commitChanges } = control;
  const offlineNames = devices
    .filter(({ type, state }) => type === 'aircon' && state === 'offline')
    .map(({ name }) => name);
  const isEveryUnitOffline = offlineNames.length >= aircon.count;
  const isDisabled = control.isDisabled || isEveryUnitOffline;
  const statusText = isEveryUnitOffline ? t('climate.offline') : describeAirconStatus(zone, t);
  const ecoLabel = t('climate.ecoBadge', {
    temperature: t('climate.degrees', { value: aircon.ecoSetpointC }),
  });
  const stageSetpoint = (setpointC: number) => stageChanges({ setpointC });

  return (
    <Card className="gap-2.5">
      <SwitchRow
        isHeading
        label={t('climate.title')}
        description={isPending ? t('commands.sending') : statusText}
        isOn={isOn}
        onChange={control.switchPower}
        isLoading={isPending}
        isDisabled={isDisabled}
      />
      <Stepper
        label={t('climate.setpoint')}
        value={settings.setpointC}
        range={range}
        onChange={stageSetpoint}
        isDisabled={isDisabled}
      >
        <SetpointDial
          value={settings.setpointC}
          range={range}
          color={isOn && !isDisabled ? AIRCON_MODE_COLORS[settings.airconMode] : 'fill-strong'}
          caption={
            temperatureC === null
              ? undefined
              : t('climate.roomTemperature', { value: temperatureC })
          }
          badge={aircon.isEco && <Badge tone="success" icon="leaf" label={ecoLabel} />}
          onChange={(setpointC) => commitChanges({ setpointC })}
          onStep={stageSetpoint}
          isLoading={isPending}
          isDisabled={isDisabled}
        />
      </Stepper>
      <SetpointLimitNote range={range} />
      <AirconModeFields settings={settings} onChange={commitChanges} isDisabled={isDisabled} />
      {offlineNames.length > 0 && (
        <Banner
          message={t('climate.offlineUnits', {
            count: offlineNames.length,
            names: formatDeviceNames(offlineNames, MAX_NAMED_UNIT_COUNT, t),
          })}
        />
      )}
    </Card>
  );
}
