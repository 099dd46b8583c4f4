import { EnergyScreen } from '@/features/energy/screens/energy-screen';
import { renderScreen } from '@/lib/test-utils';
import { buildEnergyReport, SITE_ID } from '@dev/fake-api';

/** `overrides` is a partial report, or a function from the request's query to one. */
export function renderEnergyScreen(overrides = {}, options = {}) {
  const getOverrides = typeof overrides === 'function' ? overrides : () => overrides;
  return renderScreen(
    <EnergyScreen route={{ key: 'energy', name: 'Energy', params: { siteId: SITE_ID } }} />,
    {
      prepareApi: (api) =>
        api.respond('getEnergy', ({ query }) => buildEnergyReport(getOverrides(query))),
      ...options,
    },
  );
}
