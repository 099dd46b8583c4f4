import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccessGroup } from '@/api/generated';
import { DeviceImage, EmptyState, ZoneArtwork } from '@/components/ui';
import { InviteSheet } from '@/features/people/components/invite-sheet';

type NoResultsProps = {
  search: string;
  group: AccessGroup | undefined;
  onClearFilters: () => void;
  onOpenGroup: (group: AccessGroup) => void;
};

export function NoResults({ search, group, onClearFilters, onOpenGroup }: NoResultsProps) {
  const { t } = useTranslation();
  const artwork = <ZoneArtwork kind="lobby" width={140} level={0} />;

  if (group && !search) {
    return (
      <EmptyState
        artwork={artwork}
        title={t('people.list.emptyGroupTitle')}
        message={t('people.list.emptyGroupMessage')}
        action={{ label: t('people.list.addMembers'), onPress: () => onOpenGroup(group) }}
      />
    );
  }
  return (
    <EmptyState
      artwork={artwork}
      title={t('people.list.noMatchesTitle')}
      message={
        group
          ? t('people.list.noMatchesInGroup', { group: group.name, query: search })
          : t('common.noMatches', { query: search })
      }
      action={{ label: t('people.list.showEveryone'), variant: 'card', onPress: onClearFilters }}
    />
  );
}

/** Stays mounted while not `isVisible`, so that the first invitation's result stays open. */
export function InvitePrompt({ siteId, isVisible }: { siteId: string; isVisible: boolean }) {
  const { t } = useTranslation();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <>
      {isVisible && (
        <EmptyState
          artwork={<DeviceImage type="door" size={112} />}
          title={t('people.list.onlyYouTitle')}
          message={t('people.list.onlyYouMessage')}
          action={{
            label: t('people.list.inviteFirst'),
            icon: 'account-plus-outline',
            onPress: () => setIsInviting(true),
          }}
        />
      )}
      <InviteSheet siteId={siteId} isOpen={isInviting} onClose={() => setIsInviting(false)} />
    </>
  );
}
