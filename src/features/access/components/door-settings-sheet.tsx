import { useNavigation } from '@react-navigation/native';
import { revalidateLogic, useStore } from '@tanstack/react-form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { storeDoor } from '@/api/cache';
import { setServerErrors } from '@/api/errors';
import type { Door } from '@/api/generated';
import {
  listAccessEventsQueryKey,
  updateDoorMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { FormSheet } from '@/components/form-sheet';
import { IconTile, ListRow, showToast, useAppForm } from '@/components/ui';
import { DoorPositionField } from '@/features/access/components/door-position-field';
import { createDoorSchema, getDoorFormValues } from '@/features/access/door-form';

function useUpdateDoor() {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateDoorMutation(),
    onSuccess: (door) => {
      storeDoor(queryClient, door);
      // Log rows hold the door's name.
      const queryKey = listAccessEventsQueryKey({ path: { siteId: door.siteId } });
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}

type DoorSettingsSheetProps = { door: Door; isOpen: boolean; onClose: () => void };

export function DoorSettingsSheet({ door, isOpen, onClose }: DoorSettingsSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateDoor = useUpdateDoor();
  const schema = createDoorSchema(t);
  const form = useAppForm({
    defaultValues: getDoorFormValues(door),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value, formApi }) => {
      try {
        await updateDoor.mutateAsync({ path: { doorId: door.id }, body: schema.parse(value) });
        showToast({ title: t('access.settings.saved') });
        onClose();
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);

  function openHistory() {
    onClose();
    navigation.navigate('AccessHistory', { siteId: door.siteId, deviceId: door.id });
  }

  return (
    <FormSheet
      form={form}
      isOpen={isOpen}
      onClose={onClose}
      title={t('access.settings.title')}
      submitLabel={t('common.save')}
    >
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t('access.settings.name')}
            autoCapitalize="sentences"
            autoComplete="off"
            returnKeyType="done"
          />
        )}
      </form.AppField>
      <form.AppField name="unlockSeconds">
        {(field) => (
          <field.TextField
            label={t('access.settings.unlockSeconds')}
            inputMode="numeric"
            returnKeyType="done"
          />
        )}
      </form.AppField>
      <form.AppField name="position">
        {(field) => <DoorPositionField value={field.state.value} onChange={field.handleChange} />}
      </form.AppField>
      <ListRow
        leading={<IconTile icon="history" />}
        title={t('access.settings.history')}
        subtitle={isDirty ? t('access.settings.historyDisabled') : undefined}
        isDisabled={isDirty}
        onPress={openHistory}
      />
    </FormSheet>
  );
}
