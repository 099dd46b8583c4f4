import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import type { Membership } from '@/api/generated';
import {
  IconTile,
  ListGroup,
  ListRow,
  OptionSheet,
  SectionHeader,
  showToast,
  Spinner,
} from '@/components/ui';
import { useGroups } from '@/features/groups/hooks/use-groups';
import { PersonGroupsSheet } from '@/features/people/components/person-groups-sheet';
import { RoleSheet } from '@/features/people/components/role-sheet';
import { useUpdatePerson } from '@/features/people/hooks/use-person-mutations';
import { useZonePickerProps } from '@/features/people/hooks/use-zone-names';
import type { PersonPermissions } from '@/features/people/permissions';
import { filterPersonGroups } from '@/features/people/person-summary';
import { useIsOnline } from '@/lib/connection';

type SheetName = 'role' | 'groups' | 'zone';
type PersonDetailsProps = { person: Membership; permissions: PersonPermissions };

/** A person's role, groups and zone. Each row that the viewer may change opens its editor. */
export function PersonDetails({ person, permissions }: PersonDetailsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const groups = filterPersonGroups(person, useGroups(person.siteId).data);
  const zonePickerProps = useZonePickerProps(person.siteId);
  const updatePerson = useUpdatePerson();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const groupNames = groups.map(({ name }) => name).join(', ');
  const zoneValue = person.zoneId ?? '';

  function getEditProps(sheetName: SheetName, isPermitted: boolean) {
    return isPermitted ? { onPress: () => setOpenSheet(sheetName), isDisabled: !isOnline } : {};
  }

  function saveZone(zoneId: string) {
    updatePerson.mutate(
      { path: { membershipId: person.id }, body: { zoneId: zoneId || null } },
      {
        onError: (error) =>
          showToast({
            tone: 'danger',
            title: t('people.zone.saveFailed'),
            message: getErrorMessage(error),
          }),
      },
    );
  }

  return (
    <>
      <SectionHeader title={t('people.person.details')} />
      <ListGroup>
        <ListRow
          title={t('people.role.label')}
          subtitle={t(`sites.roles.${person.role}`)}
          leading={<IconTile icon="badge-account-outline" />}
          {...getEditProps('role', permissions.canChangeRole)}
        />
        <ListRow
          title={t('people.groups.label')}
          subtitle={person.groupIds.length > 0 ? groupNames : t('people.groups.none')}
          leading={<IconTile icon="account-group-outline" />}
          {...getEditProps('groups', permissions.canChangeZoneAndGroups)}
        />
        <ListRow
          title={t('people.zone.label')}
          subtitle={zonePickerProps.options.find(({ value }) => value === zoneValue)?.label}
          leading={<IconTile icon="view-grid-outline" />}
          trailing={updatePerson.isPending ? <Spinner /> : undefined}
          {...getEditProps('zone', permissions.canChangeZoneAndGroups)}
        />
      </ListGroup>
      <RoleSheet person={person} isOpen={openSheet === 'role'} onClose={closeSheet} />
      <PersonGroupsSheet person={person} isOpen={openSheet === 'groups'} onClose={closeSheet} />
      <OptionSheet
        isOpen={openSheet === 'zone'}
        onClose={closeSheet}
        title={t('people.zone.label')}
        value={zoneValue}
        onChange={saveZone}
        {...zonePickerProps}
      />
    </>
  );
}
