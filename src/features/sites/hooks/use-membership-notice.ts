import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '@/api/generated';
import { showToast } from '@/components/ui';

/** Shows a toast when the user's role in `site` changes, or when `site` becomes null. */
export function useMembershipNotice(site: Site | null | undefined): void {
  const { t } = useTranslation();
  const previousSiteRef = useRef(site);

  useEffect(() => {
    const previousSite = previousSiteRef.current;
    previousSiteRef.current = site;
    if (!previousSite) {
      return;
    }
    const siteName = previousSite.name;
    // An owner loses a site only by deleting it, and their role only by a transfer, which has its
    // own confirmation.
    const wasOwner = previousSite.role === 'owner';
    if (site === null && wasOwner) {
      showToast({ title: t('sites.delete.done', { siteName }) });
    } else if (site === null) {
      showToast({
        tone: 'danger',
        title: t('sites.membership.revoked.title', { siteName }),
        message: t('sites.membership.revoked.message'),
      });
    } else if (site && site.role !== previousSite.role && !wasOwner) {
      showToast({
        tone: site.role === 'occupant' ? 'danger' : 'success',
        title: t(`sites.membership.${site.role}.title`, { siteName }),
        message: t(`sites.membership.${site.role}.message`),
      });
    }
  }, [site, t]);
}
