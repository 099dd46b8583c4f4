import { revalidateLogic } from '@tanstack/react-form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { storeGateway } from '@/api/cache';
import { setServerErrors } from '@/api/errors';
import type { Gateway } from '@/api/generated';
import { updateGatewayMutation } from '@/api/generated/@tanstack/react-query.gen';
import { FormSheet } from '@/components/form-sheet';
import { useAppForm } from '@/components/ui';
import { createNameSchema } from '@/features/sites/name-schema';

type RenameGatewaySheetProps = { gateway: Gateway; isOpen: boolean; onClose: () => void };

export function RenameGatewaySheet({ gateway, isOpen, onClose }: RenameGatewaySheetProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const updateGateway = useMutation({
    ...updateGatewayMutation(),
    onSuccess: (savedGateway) => storeGateway(queryClient, savedGateway),
  });
  const schema = z.object({ name: createNameSchema(t) });
  const form = useAppForm({
    defaultValues: { name: gateway.name },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value, formApi }) => {
      try {
        await updateGateway.mutateAsync({
          path: { gatewayId: gateway.id },
          body: schema.parse(value),
        });
        onClose();
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });

  return (
    <FormSheet
      form={form}
      isOpen={isOpen}
      onClose={onClose}
      title={t('settings.gateway.renameTitle')}
      submitLabel={t('common.save')}
    >
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t('sites.form.name')}
            autoComplete="off"
            returnKeyType="done"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
