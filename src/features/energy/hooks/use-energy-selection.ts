import { useState } from 'react';

import { type EnergyQuery, useEnergy } from '@/features/energy/hooks/use-energy';

/**
 * Holds the selected period and meter. The previous report stays on screen while `selectedQuery`
 * loads, and `displayedQuery` is the query that produced the report on screen.
 */
export function useEnergySelection(siteId: string) {
  const [selectedQuery, selectQuery] = useState<EnergyQuery>({ period: 'week' });
  const [displayedQuery, setDisplayedQuery] = useState(selectedQuery);
  const result = useEnergy(siteId, selectedQuery);

  if (!result.isPlaceholderData && displayedQuery !== selectedQuery) {
    setDisplayedQuery(selectedQuery);
  }

  return { result, selectedQuery, displayedQuery, selectQuery };
}
