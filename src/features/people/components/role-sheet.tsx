import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/generated';
import { Banner, Sheet } from '@/components/ui';
import { MutationFooter } from '@/features/people/components/mutation-footer';
import { RoleField } from '@/features/people/components/role-field';
import { usePersonDraft } from '@/features/people/hooks/use-person-draft';

type RoleSheetProps = { person: Membership; isOpen: boolean; onClose: () => void };

export function RoleSheet({ person, isOpen, onClose }: RoleSheetProps) {
  const { t } = useTranslation();
  const { draft, setDraft, mutation, saveDraft, closeSheet } = usePersonDraft(person.id, onClose);
  const savedRole = person.role === 'occupant' ? 'occupant' : 'manager';
  const { role = savedRole } = draft;
  const isChanged = role !== savedRole;
  const isDemotion = isChanged && role === 'occupant';

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('people.role.label')}
      subtitle={person.displayName}
      footer={
        <MutationFooter
          mutation={mutation}
          variant={isDemotion ? 'danger' : 'primary'}
          label={isChanged ? t(`people.role.assign.${role}`) : t('common.save')}
          isDisabled={!isChanged}
          onPress={saveDraft}
        />
      }
    >
      <RoleField value={role} onChange={(nextRole) => setDraft({ role: nextRole })} />
      {isDemotion && (
        <Banner message={t('people.role.demotionWarning', { name: person.displayName })} />
      )}
    </Sheet>
  );
}
