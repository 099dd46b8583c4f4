import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Gateway } from '@/api/generated';
import { DeviceImage } from '@/components/ui';
import { DEVICE_TYPES } from '@/features/devices/device-types';
import { getGatewayStatus } from '@/features/devices/gateway-status';
import type { useAddDeviceForm } from '@/features/devices/hooks/use-add-device-form';
import { useZoneOptions } from '@/features/zones/hooks/use-zone-options';

type DeviceFieldsProps = {
  form: ReturnType<typeof useAddDeviceForm>;
  siteId: string;
  gateways: Gateway[];
};

export function DeviceFields({ form, siteId, gateways }: DeviceFieldsProps) {
  const { t } = useTranslation();
  const isCamera = useStore(form.store, (state) => state.values.type === 'camera');
  const zoneOptions = useZoneOptions(siteId);
  const typeOptions = DEVICE_TYPES.map((type) => ({
    value: type,
    label: t(`devices.types.${type}`),
    image: <DeviceImage type={type} size={44} />,
  }));
  const gatewayOptions = gateways.map((gateway) => ({
    value: gateway.id,
    label: gateway.name,
    description: t(`devices.states.${getGatewayStatus(gateway)}`),
  }));

  return (
    <>
      <form.AppField name="type">
        {(field) => (
          <field.ChoiceGrid variant="filled" label={t('devices.form.type')} options={typeOptions} />
        )}
      </form.AppField>
      <View className="flex-row flex-wrap gap-3">
        <form.AppField name="name">
          {(field) => (
            <field.TextField
              label={t('devices.form.name')}
              selectTextOnFocus
              className="min-w-38 flex-1"
            />
          )}
        </form.AppField>
        <form.AppField name="zoneId">
          {(field) => (
            <field.SelectField
              label={t('devices.form.zone')}
              placeholder={t('devices.form.zonePlaceholder')}
              options={zoneOptions}
              className="min-w-38 flex-1"
            />
          )}
        </form.AppField>
      </View>
      {gateways.length > 1 && (
        <form.AppField name="gatewayId">
          {(field) => (
            <field.SelectField label={t('devices.form.gateway')} options={gatewayOptions} />
          )}
        </form.AppField>
      )}
      {isCamera && (
        <form.AppField name="streamUrl">
          {(field) => (
            <field.TextField
              label={t('devices.form.streamUrl')}
              placeholder={t('devices.form.streamUrlPlaceholder')}
              hint={t('devices.form.streamUrlHint')}
              keyboardType="url"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </form.AppField>
      )}
    </>
  );
}
