import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Site } from '@/api/generated';
import { Button, Sheet, Text, ZoneArtwork } from '@/components/ui';
import { DeleteSiteSheet } from '@/features/sites/components/delete-site-sheet';
import { useOpenPeople } from '@/features/sites/hooks/use-open-people';
import { useEditorState } from '@/lib/use-editor-state';

type OwnedSiteCardProps = { site: Site; onTransfer: () => void; onDelete: () => void };

function OwnedSiteCard({ site: { name, artwork }, onTransfer, onDelete }: OwnedSiteCardProps) {
  const { t } = useTranslation();

  return (
    <View className="gap-3 rounded-tile bg-fill p-3">
      <View className="flex-row items-center gap-3">
        <ZoneArtwork kind={artwork} width={56} />
        <Text variant="label" className="flex-1">
          {name}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="card"
          size="small"
          className="flex-1 px-2"
          label={t('account.ownedSites.transfer')}
          aria-label={t('account.ownedSites.transferLabel', { name })}
          onPress={onTransfer}
        />
        <Button
          variant="danger"
          size="small"
          className="flex-1 px-2"
          label={t('account.ownedSites.delete')}
          aria-label={t('account.ownedSites.deleteLabel', { name })}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

type OwnedSitesSheetProps = { sites: Site[]; isOpen: boolean; onClose: () => void };

/** Lists the `sites` that prevent the deletion of their owner's account. */
export function OwnedSitesSheet({ sites, isOpen, onClose }: OwnedSitesSheetProps) {
  const { t } = useTranslation();
  const openPeople = useOpenPeople();
  const deletion = useEditorState<Site>();

  function startTransfer(siteId: string) {
    onClose();
    openPeople(siteId);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && !deletion.isOpen}
        onClose={onClose}
        title={t('account.ownedSites.title', { count: sites.length })}
      >
        <Text color="muted">{t('account.ownedSites.message', { count: sites.length })}</Text>
        {sites.map((site) => (
          <OwnedSiteCard
            key={site.id}
            site={site}
            onTransfer={() => startTransfer(site.id)}
            onDelete={() => deletion.openEditor(site)}
          />
        ))}
      </Sheet>
      {deletion.item && (
        <DeleteSiteSheet
          site={deletion.item}
          isOpen={deletion.isOpen}
          onClose={deletion.closeEditor}
        />
      )}
    </>
  );
}
