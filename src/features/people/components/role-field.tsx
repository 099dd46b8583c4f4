import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AssignableRole } from '@/api/generated';
import { FieldMessage, SegmentedControl } from '@/components/ui';
import { ASSIGNABLE_ROLES } from '@/features/people/permissions';

type RoleFieldProps = { value: AssignableRole; onChange: (role: AssignableRole) => void };

export function RoleField({ value, onChange }: RoleFieldProps) {
  const { t } = useTranslation();

  return (
    <View>
      <SegmentedControl
        label={t('people.role.label')}
        options={ASSIGNABLE_ROLES.map((role) => ({ value: role, label: t(`sites.roles.${role}`) }))}
        value={value}
        onChange={onChange}
      />
      <FieldMessage hint={t(`people.role.descriptions.${value}`)} />
    </View>
  );
}
