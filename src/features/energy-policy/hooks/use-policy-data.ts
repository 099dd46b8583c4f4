import type { EnergyReport, Site, Zone } from '@/api/generated';
import { useEnergy } from '@/features/energy/hooks/use-energy';
import { useSite } from '@/features/sites/hooks/use-site';
import { useZones } from '@/features/zones/hooks/use-zones';
import { combineQueries } from '@/lib/combine-queries';

export type PolicyData = { site: Site | null; report: EnergyReport; zones: Zone[] };

/** Combines the queries of the policy screen into one result for `QueryView`. */
export function usePolicyData(siteId: string) {
  const queries = [
    useSite(siteId),
    useEnergy(siteId, { period: 'day' }),
    useZones(siteId),
  ] as const;
  const [{ data: site }, { data: report }, { data: zones }] = queries;
  const data = site !== undefined && report && zones ? { site, report, zones } : undefined;

  return combineQueries<PolicyData>(queries, data);
}
