import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Membership } from '@/api/generated';
import { ListRow } from '@/components/ui';
import { PersonAvatar } from '@/features/people/components/person-avatar';
import { ResendButton } from '@/features/people/components/resend-button';
import { useInvitationExpiry } from '@/features/people/hooks/use-invitation-expiry';
import { formatDoorCount } from '@/features/people/person-summary';
import { useIsCompactLayout } from '@/features/zones/hooks/use-is-compact-layout';

type RowProps = { person: Membership; onOpen: (membershipId: string) => void };

export const InvitedRow = memo(function InvitedRow({ person, onOpen }: RowProps) {
  const { t } = useTranslation();
  const { expiryText } = useInvitationExpiry(person);
  const isCompact = useIsCompactLayout();

  // Resend is a sibling of the row, because a screen reader cannot reach a nested button.
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ListRow
          title={person.email}
          subtitle={`${formatDoorCount(person, t)} · ${expiryText}`}
          leading={!isCompact && <PersonAvatar person={person} />}
          trailing={null}
          onPress={() => onOpen(person.id)}
        />
      </View>
      <ResendButton invitation={person} />
    </View>
  );
});

type MemberRowProps = RowProps & { summary: string; isSelf: boolean };

export const MemberRow = memo(function MemberRow({
  person,
  summary,
  isSelf,
  onOpen,
}: MemberRowProps) {
  const { t } = useTranslation();

  return (
    <ListRow
      title={isSelf ? t('people.you', { name: person.displayName }) : person.displayName}
      subtitle={summary}
      leading={<PersonAvatar person={person} />}
      onPress={() => onOpen(person.id)}
    />
  );
});
