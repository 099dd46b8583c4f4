import { useTranslation } from 'react-i18next';

import type { AccessGroup } from '@/api/generated';
import { ListSkeleton } from '@/components/list-skeleton';
import { QueryView } from '@/components/query-view';
import { SectionHeader } from '@/components/ui';
import { GiveAccessButton } from '@/features/grants/components/give-access-button';
import { GrantList } from '@/features/grants/components/grant-list';
import { useGroupGrants } from '@/features/grants/hooks/use-grants';

export function GroupGrants({ siteId, group }: { siteId: string; group: AccessGroup }) {
  const { t } = useTranslation();
  const grantsQuery = useGroupGrants(siteId, group.id);
  const holderProps = { siteId, holder: { groupId: group.id }, holderName: group.name };

  return (
    <>
      <SectionHeader title={t('groups.doors')} size="large" />
      <QueryView query={grantsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(grants) => <GrantList {...holderProps} grants={grants} />}
      </QueryView>
      <GiveAccessButton {...holderProps} />
    </>
  );
}
