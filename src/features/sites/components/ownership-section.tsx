import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '@/api/generated';
import { IconTile, ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { DeleteSiteSheet } from '@/features/sites/components/delete-site-sheet';
import { useOpenPeople } from '@/features/sites/hooks/use-open-people';
import { useIsOnline } from '@/lib/connection';

export function OwnershipSection({ site }: { site: Site }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openPeople = useOpenPeople();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SectionHeader title={t('sites.ownership')} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon="account-switch-outline" />}
          title={t('sites.transfer.action')}
          subtitle={t('sites.transfer.hint')}
          onPress={() => openPeople(site.id)}
        />
        <ListRow
          isDestructive
          leading={<IconTile icon="trash-can-outline" tone="danger" />}
          title={t('sites.delete.action')}
          isDisabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <DeleteSiteSheet site={site} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
