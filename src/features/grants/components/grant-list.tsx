import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DoorGrant } from '@/api/generated';
import { Badge, IconTile, ListGroup, ListRow } from '@/components/ui';
import { GrantSheet } from '@/features/grants/components/grant-sheet';
import { formatGrantTerms, getGrantStatus, type GrantHolder } from '@/features/grants/grant-terms';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { useZones } from '@/features/zones/hooks/use-zones';
import { omitDeletedZoneIds } from '@/features/zones/zone-filters';
import { useNowSelector } from '@/lib/time';
import { useEditorState } from '@/lib/use-editor-state';

const STATUS_TONES = { valid: 'success', upcoming: 'info', expired: 'neutral' } as const;

type GrantRowProps = {
  siteId: string;
  grant: DoorGrant;
  isInherited: boolean;
  onPress: () => void;
};

function GrantRow({ siteId, grant, isInherited, onPress }: GrantRowProps) {
  const { t } = useTranslation();
  const { today, utcOffsetMinutes } = useSiteClock(siteId);
  const status = useNowSelector((now) => getGrantStatus(grant, utcOffsetMinutes, now));
  const tone = STATUS_TONES[status];
  const disarmZoneCount = omitDeletedZoneIds(grant.disarmZoneIds, useZones(siteId).data).length;
  const subtitleLines = [
    formatGrantTerms(grant, today, t),
    disarmZoneCount > 0 && t('grants.disarm.summary', { count: disarmZoneCount }),
    isInherited && t('grants.list.throughGroup', { name: grant.groupName }),
  ];

  return (
    <ListRow
      title={grant.doorName}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      leading={<IconTile icon="door" tone={tone} />}
      trailing={
        status === 'valid' ? undefined : <Badge label={t(`grants.list.${status}`)} tone={tone} />
      }
      onPress={onPress}
    />
  );
}

type GrantListProps = {
  siteId: string;
  holder: GrantHolder;
  holderName: string;
  grants: readonly DoorGrant[];
};

/** The holder's own grants open for editing; a grant inherited from a group opens that group. */
export function GrantList({ siteId, holder, holderName, grants }: GrantListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { item: selectedGrant, isOpen, openEditor, closeEditor } = useEditorState<DoorGrant>();
  const isMembership = 'membershipId' in holder;

  function openGrant(grant: DoorGrant) {
    if (isMembership && grant.groupId !== null) {
      navigation.navigate('Group', { siteId, groupId: grant.groupId });
    } else {
      openEditor(grant);
    }
  }

  return (
    <>
      <ListGroup>
        {grants.map((grant) => (
          <GrantRow
            key={grant.id}
            siteId={siteId}
            grant={grant}
            isInherited={isMembership && grant.groupId !== null}
            onPress={() => openGrant(grant)}
          />
        ))}
        {grants.length === 0 && (
          <ListRow
            title={t('grants.list.emptyTitle')}
            subtitle={t('grants.list.emptyMessage')}
            leading={<IconTile icon="door-closed-lock" />}
          />
        )}
      </ListGroup>
      {selectedGrant && (
        <GrantSheet
          siteId={siteId}
          holder={holder}
          holderName={holderName}
          grant={selectedGrant}
          isOpen={isOpen}
          onClose={closeEditor}
        />
      )}
    </>
  );
}
