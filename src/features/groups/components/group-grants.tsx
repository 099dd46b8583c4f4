import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccessGroup } from '@/api/generated';
import { QueryView } from '@/components/query-view';
import { Button, SectionHeader, Skeleton } from '@/components/ui';
import { GrantList } from '@/features/grants/components/grant-list';
import { GrantSheet } from '@/features/grants/components/grant-sheet';
import { useGroupGrants } from '@/features/grants/hooks/use-grants';
import { useIsOnline } from '@/lib/connection';

export function GroupGrants({ siteId, group }: { siteId: string; group: AccessGroup }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const grantsQuery = useGroupGrants(siteId, group.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const holderProps = { siteId, holder: { groupId: group.id }, holderName: group.name };

  return (
    <>
      <SectionHeader title={t('groups.doors')} size="large" />
      <QueryView query={grantsQuery} skeleton={<Skeleton className="h-32 rounded-card" />}>
        {(grants) => <GrantList {...holderProps} grants={grants} />}
      </QueryView>
      <Button
        icon="plus"
        label={t('grants.give')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <GrantSheet {...holderProps} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
