import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removeSite } from '@/api/cache';
import type { Site } from '@/api/generated';
import { leaveSiteMutation } from '@/api/generated/@tanstack/react-query.gen';
import { MutationConfirmSheet } from '@/components/mutation-confirm-sheet';
import { IconTile, ListGroup, ListRow, showToast } from '@/components/ui';
import { useSite } from '@/features/sites/hooks/use-site';
import { useIsOnline } from '@/lib/connection';

function LeaveSiteRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const leaveSite = useMutation({
    ...leaveSiteMutation(),
    onSuccess: () => {
      // The `membership:update` event may have closed this screen already.
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.popTo('SiteList'));
      }
      removeSite(queryClient, site.id);
      showToast({ title: t('sites.leave.done', { siteName: site.name }) });
    },
  });

  return (
    <>
      <ListRow
        isDestructive
        leading={<IconTile icon="exit-run" tone="danger" />}
        title={t('sites.leave.action')}
        subtitle={site.name}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <MutationConfirmSheet
        mutation={leaveSite}
        isOpen={isSheetOpen}
        title={t('sites.leave.title', { siteName: site.name })}
        message={t('sites.leave.message')}
        confirmLabel={t('sites.leave.confirm')}
        onConfirm={() => leaveSite.mutate({ path: { siteId: site.id } })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

/** Renders nothing for the owner, who must transfer the site first. */
export function LeaveSiteSection({ siteId }: { siteId: string }) {
  const { data: site } = useSite(siteId);

  return site && site.role !== 'owner' ? (
    <ListGroup>
      <LeaveSiteRow site={site} />
    </ListGroup>
  ) : null;
}
