import { useQuery } from '@tanstack/react-query';

import { listSitesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import { Text } from '@/components/ui';
import { type RenderOptions, renderScreen } from '@/lib/test-utils';
import { buildSite } from '@dev/fake-api';

function SiteNames() {
  return (
    <>
      <OfflineBanner />
      <QueryView query={useQuery(listSitesOptions())} skeleton={<Text>Skeleton</Text>}>
        {(sites) => sites.map((site) => <Text key={site.id}>{site.name}</Text>)}
      </QueryView>
    </>
  );
}

/** Renders a minimal screen with one query, whose response is a site named "Shop A". */
export function renderSiteNames(options?: RenderOptions) {
  return renderScreen(<SiteNames />, {
    data: { sites: [buildSite({ name: 'Shop A' })] },
    ...options,
  });
}
