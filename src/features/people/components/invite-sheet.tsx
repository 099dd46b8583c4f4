import { revalidateLogic, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setServerErrors } from '@/api/errors';
import { FormSheet } from '@/components/form-sheet';
import { ChipGroup, SectionHeader, useAppForm } from '@/components/ui';
import { useGroups } from '@/features/groups/hooks/use-groups';
import { InviteResultSheet } from '@/features/people/components/invite-result-sheet';
import { RoleField } from '@/features/people/components/role-field';
import { parseEmailList } from '@/features/people/email-list';
import { useCreateInvitations } from '@/features/people/hooks/use-person-mutations';
import { useZonePickerProps } from '@/features/people/hooks/use-zone-names';
import { createInviteSchema, type InviteFormValues } from '@/features/people/invite-schema';

const DEFAULT_VALUES: InviteFormValues = { emails: '', role: 'occupant', groupIds: [], zoneId: '' };
// A long list scrolls inside the input, below the label, so that its error stays in view.
const EMAILS_INPUT_STYLE = { minHeight: 84, maxHeight: 148, marginTop: 0, paddingTop: 0 };

type InviteSheetProps = { siteId: string; isOpen: boolean; onClose: () => void };

export function InviteSheet({ siteId, isOpen, onClose }: InviteSheetProps) {
  const { t } = useTranslation();
  const { data: groups = [] } = useGroups(siteId);
  const zonePickerProps = useZonePickerProps(siteId);
  const createInvitations = useCreateInvitations();
  const [isResultOpen, setIsResultOpen] = useState(false);
  const schema = createInviteSchema(t);
  const form = useAppForm({
    defaultValues: DEFAULT_VALUES,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value, formApi }) => {
      try {
        await createInvitations.mutateAsync({ path: { siteId }, body: schema.parse(value) });
        onClose();
        setIsResultOpen(true);
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });
  const emailCount = useStore(
    form.store,
    (state) => parseEmailList(state.values.emails).emails.length,
  );

  return (
    <>
      <FormSheet
        form={form}
        isOpen={isOpen}
        onClose={onClose}
        title={t('people.invite.title')}
        subtitle={t('people.invite.subtitle')}
        submitLabel={t('people.invite.submit', { count: emailCount })}
      >
        <form.AppField name="emails">
          {(field) => (
            <field.TextField
              label={t('people.invite.emails')}
              placeholder={t('people.invite.emailsPlaceholder')}
              hint={t('people.invite.emailsHint')}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              inputMode="email"
              multiline
              textAlignVertical="top"
              style={EMAILS_INPUT_STYLE}
            />
          )}
        </form.AppField>
        <SectionHeader title={t('people.role.label')} />
        <form.Field name="role">
          {(field) => <RoleField value={field.state.value} onChange={field.handleChange} />}
        </form.Field>
        {groups.length > 0 && (
          <>
            <SectionHeader title={t('people.groups.label')} />
            <form.Field name="groupIds">
              {(field) => (
                <ChipGroup
                  label={t('people.groups.label')}
                  options={groups.map(({ id, name }) => ({ value: id, label: name }))}
                  values={field.state.value}
                  onChange={field.handleChange}
                />
              )}
            </form.Field>
          </>
        )}
        <form.AppField name="zoneId">
          {(field) => <field.SelectField label={t('people.zone.label')} {...zonePickerProps} />}
        </form.AppField>
      </FormSheet>
      {createInvitations.data && (
        <InviteResultSheet
          batch={createInvitations.data}
          isOpen={isResultOpen}
          onClose={() => setIsResultOpen(false)}
        />
      )}
    </>
  );
}
