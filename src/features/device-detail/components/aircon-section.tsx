import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/generated';
import { Card, IconTile, ListGroup, ListRow, SwitchRow } from '@/components/ui';
import { useCommand } from '@/features/commands/hooks/use-command';
import { DeviceHero } from '@/features/device-detail/components/device-hero';

export function AirconSection({ device }: { device: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { siteId, zoneId } = device;
  const { sendCommand, pendingCommand, isPending, isDisabled } = useCommand();

  return (
    <>
      <DeviceHero device={device} />
      <Card>
        <SwitchRow
          label={t('deviceDetail.power')}
          description={t('deviceDetail.powerHint')}
          isOn={pendingCommand ? pendingCommand.action === 'on' : device.lastReading.on === true}
          isLoading={isPending}
          isDisabled={isDisabled || device.state !== 'online'}
          onChange={(isOn) => sendCommand({ deviceId: device.id, action: isOn ? 'on' : 'off' })}
        />
      </Card>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="thermostat" tone="info" />}
          title={t('deviceDetail.climate.title')}
          subtitle={t('deviceDetail.climate.hint')}
          onPress={() => navigation.navigate('ZoneDetail', { siteId, zoneId }, { pop: true })}
        />
      </ListGroup>
    </>
  );
}
