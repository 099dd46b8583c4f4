import type { Option } from '@/components/ui';
import { useZones } from '@/features/zones/hooks/use-zones';

export function useZoneOptions(siteId: string): Option[] {
  const { data: zones = [] } = useZones(siteId);
  return zones.map((zone) => ({ value: zone.id, label: zone.name }));
}
