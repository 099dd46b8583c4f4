import { revalidateLogic } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { setServerErrors } from '@/api/errors';
import type { AccessGroup, AccessGroupInput } from '@/api/generated';
import { FormSheet } from '@/components/form-sheet';
import { useAppForm } from '@/components/ui';
import { useGroupMutations } from '@/features/groups/hooks/use-group-mutations';
import { createNameSchema } from '@/features/sites/name-schema';

type GroupFormSheetProps = {
  siteId: string;
  isOpen: boolean;
  onClose: () => void;
  /** The group to rename. Without it, the sheet creates a group. */
  group?: AccessGroup;
  onSaved?: (group: AccessGroup) => void;
};

export function GroupFormSheet({ siteId, isOpen, onClose, group, onSaved }: GroupFormSheetProps) {
  const { t } = useTranslation();
  const { createGroup, updateGroup } = useGroupMutations(siteId);
  const schema = z.object({ name: createNameSchema(t) });

  function saveGroup(body: AccessGroupInput): Promise<AccessGroup> {
    return group
      ? updateGroup.mutateAsync({ path: { groupId: group.id }, body })
      : createGroup.mutateAsync({ path: { siteId }, body });
  }

  const form = useAppForm({
    defaultValues: { name: group?.name ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value, formApi }) => {
      try {
        const savedGroup = await saveGroup(schema.parse(value));
        onClose();
        onSaved?.(savedGroup);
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
      title={t(group ? 'groups.menu.rename' : 'groups.form.createTitle')}
      submitLabel={t(group ? 'common.save' : 'groups.form.create')}
    >
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t('groups.form.name')}
            placeholder={t('groups.form.namePlaceholder')}
            hint={group ? undefined : t('groups.form.hint')}
            autoCapitalize="sentences"
            autoComplete="off"
            returnKeyType="done"
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
