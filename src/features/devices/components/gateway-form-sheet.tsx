import { revalidateLogic } from '@tanstack/react-form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { storeGateway } from '@/api/cache';
import { setServerErrors } from '@/api/errors';
import type { Gateway } from '@/api/generated';
import { addGatewayMutation } from '@/api/generated/@tanstack/react-query.gen';
import { FormSheet } from '@/components/form-sheet';
import { useAppForm } from '@/components/ui';
import { createGatewaySchema } from '@/features/devices/schemas';
import { SERIAL_INPUT_PROPS } from '@/features/devices/serial-input-props';
import { suggestGatewayName } from '@/features/devices/suggestions';

type GatewayFormSheetProps = {
  siteId: string;
  gateways: Gateway[];
  scannedSerial: string | null;
  onAdded: (gateway: Gateway) => void;
  onClose: () => void;
};

export function GatewayFormSheet({
  siteId,
  gateways,
  scannedSerial,
  onAdded,
  onClose,
}: GatewayFormSheetProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const addGateway = useMutation({
    ...addGatewayMutation(),
    onSuccess: (gateway) => storeGateway(queryClient, gateway),
  });
  const schema = createGatewaySchema(gateways, t);
  const form = useAppForm({
    defaultValues: { serial: scannedSerial ?? '', name: suggestGatewayName(gateways, t) },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value, formApi }) => {
      try {
        const request = { path: { siteId }, body: schema.parse(value) };
        await addGateway.mutateAsync(request, { onSuccess: onAdded });
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });

  return (
    <FormSheet
      form={form}
      isOpen
      onClose={onClose}
      title={t(scannedSerial ? 'devices.gateway.found' : 'devices.gateway.details')}
      subtitle={scannedSerial ?? undefined}
      submitLabel={t('devices.gateway.add')}
    >
      {scannedSerial === null && (
        <form.AppField name="serial">
          {(field) => (
            <field.TextField
              label={t('devices.form.serial')}
              placeholder={t('devices.gateway.serialPlaceholder')}
              {...SERIAL_INPUT_PROPS}
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t('devices.form.name')}
            hint={t('devices.gateway.nameHint')}
            selectTextOnFocus
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
