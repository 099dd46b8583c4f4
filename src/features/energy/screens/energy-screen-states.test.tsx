import { act, screen, waitFor } from '@testing-library/react-native';

import { listSitesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { renderEnergyScreen } from '@/features/energy/test-utils';
import { pressButton } from '@/lib/input-test-utils';
import { accountStorage } from '@/lib/storage';
import { renderApp } from '@/lib/test-utils';
import {
  buildApiError,
  buildEnergyBaseline,
  buildEnergyReport,
  buildSite,
  NO_SAVINGS,
  SITE_ID,
} from '@dev/fake-api';

const missingBaseline = buildEnergyBaseline({ kwhPerDay: null, origin: null });
const withoutBaseline = { ...NO_SAVINGS, baseline: missingBaseline };
const route = { name: 'SiteHome', params: { siteId: SITE_ID, screen: 'Energy' } };

function renderEnergyTab(overrides) {
  return renderApp({
    route,
    prepareApi: (api) => api.respond('getEnergy', () => buildEnergyReport(overrides)),
  });
}

beforeEach(() => jest.useFakeTimers());

it('leads to Add device when the site has no meter', async () => {
  const { navigation } = await renderApp({ route });

  await pressButton('Add a meter');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'AddDevice',
    params: { type: 'meter' },
  });
});

it.each([
  [true, 'No data yet'],
  [false, 'No data for this period'],
])('offers no export without data when isSoFar is %s', async (isSoFar, expectedTitle) => {
  await renderEnergyScreen({ ...NO_SAVINGS, actualKwh: null, isSoFar });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Export CSV')).toBeNull();
});

it('shows only the use when no day is complete', async () => {
  await renderEnergyScreen(NO_SAVINGS);

  expect(await screen.findByText(/^No complete day to compare/)).toBeOnTheScreen();
  expect(screen.getByText('60 kWh used so far')).toBeOnTheScreen();
});

describe('without a baseline', () => {
  it('leads the owner to the policy, and refetches on return', async () => {
    const { api, navigation } = await renderEnergyTab(withoutBaseline);
    await pressButton('Set a baseline');
    expect(navigation.getCurrentRoute().name).toBe('EnergyPolicy');
    api.respond('getEnergy', () => buildEnergyReport());

    await act(async () => navigation.goBack());

    expect(await screen.findByText('40% saved so far')).toBeOnTheScreen();
  });

  it('tells a manager that the owner sets it', async () => {
    await renderEnergyScreen(withoutBaseline, {
      data: { sites: [buildSite({ role: 'manager' })] },
    });

    expect(await screen.findByText(/^The owner sets the baseline/)).toBeOnTheScreen();
    expect(screen.queryByText('Set a baseline')).toBeNull();
  });

  it.each([
    [true, 'Day 3 of 7'],
    [false, /^Measuring is paused at 2 of 7 days/],
  ])('shows the progress when isMeasuring is %s', async (isMeasuring, expectedText) => {
    const baseline = { ...missingBaseline, isMeasuring, measuredDayCount: 2 };

    await renderEnergyScreen({ ...NO_SAVINGS, baseline });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

it('retries a failed request', async () => {
  const { api } = await renderEnergyScreen(
    {},
    { prepareApi: (fakeApi) => fakeApi.fail('getEnergy', buildApiError(500, 'error')) },
  );
  await screen.findByText("Couldn't load this");
  api.restore('getEnergy');

  await pressButton('Retry');

  expect(await screen.findByText('No meter yet')).toBeOnTheScreen();
});

it('keeps the figures and disables the export offline', async () => {
  const { phone } = await renderEnergyScreen();
  await screen.findByText('40% saved so far');

  await phone.setHasNetwork(false);

  await waitFor(() => expect(screen.getByLabelText('Export CSV')).toBeDisabled());
  expect(screen.getByText('40% saved so far')).toBeOnTheScreen();
});

it('removes the persisted report and heatmap when access is revoked', async () => {
  const { api, queryClient } = await renderEnergyTab();
  await waitFor(() =>
    expect(accountStorage.getString('query-cache')).toMatch(/getEnergy.*getOccupancyHeatmap/),
  );
  api.data.sites = [];

  await act(() => queryClient.invalidateQueries({ queryKey: listSitesQueryKey() }));

  await waitFor(() =>
    expect(accountStorage.getString('query-cache')).not.toMatch(/getEnergy|getOccupancyHeatmap/),
  );
});
