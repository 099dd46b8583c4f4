import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import type { Site } from '@/api/generated';
import { leaveSiteMutation } from '@/api/generated/@tanstack/react-query.gen';
import { ConfirmSheet, IconTile, ListGroup, ListRow } from '@/components/ui';
import { useSite } from '@/features/sites/hooks/use-site';
import { useSiteExit } from '@/features/sites/hooks/use-site-exit';
import { useIsOnline } from '@/lib/connection';

function LeaveSiteRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const exitSite = useSiteExit(site.id);
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const leaveSite = useMutation({
    ...leaveSiteMutation(),
    onSuccess: () => exitSite(t('sites.leave.done', { siteName: site.name })),
  });

  function openSheet() {
    leaveSite.reset();
    setIsSheetOpen(true);
  }

  if (site.role === 'owner') {
    return (
      <ListRow
        leading={<IconTile icon="exit-run" tone="neutral" />}
        title={t('sites.leave.action')}
        subtitle={t('sites.leave.transferFirst')}
      />
    );
  }
  return (
    <>
      <ListRow
        isDestructive
        leading={<IconTile icon="exit-run" tone="danger" />}
        title={t('sites.leave.action')}
        subtitle={site.name}
        isDisabled={!isOnline}
        onPress={openSheet}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('sites.leave.title', { siteName: site.name })}
        message={t('sites.leave.message')}
        confirmLabel={t('sites.leave.confirm')}
        isLoading={leaveSite.isPending}
        isDisabled={!isOnline}
        error={leaveSite.error ? getErrorMessage(leaveSite.error) : undefined}
        onConfirm={() => leaveSite.mutate({ path: { siteId: site.id } })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function LeaveSiteSection({ siteId }: { siteId: string }) {
  const { data: site } = useSite(siteId);

  return site ? (
    <ListGroup>
      <LeaveSiteRow site={site} />
    </ListGroup>
  ) : null;
}
