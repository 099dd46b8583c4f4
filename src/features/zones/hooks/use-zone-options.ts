import { useQuery } from '@tanstack/react-query';

import { listZonesOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { Option } from '@/components/ui';

export function useZoneOptions(siteId: string): Option[] {
  const { data: zones = [] } = useQuery(listZonesOptions({ path: { siteId } }));
  return zones.map((zone) => ({ value: zone.id, label: zone.name }));
}
