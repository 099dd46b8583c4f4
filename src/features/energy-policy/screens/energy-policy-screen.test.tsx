import { screen } from '@testing-library/react-native';

import { i18n } from '@/lib/i18n';
import { fillField, pressButton, selectOption, toggleSwitch } from '@/lib/input-test-utils';
import { renderApp } from '@/lib/test-utils';
import {
  buildApiError,
  buildEnergyPolicy,
  buildEnergyReport,
  buildMeterUse,
  buildSite,
  SITE_ID,
} from '@dev/fake-api';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: () => [{ currencyCode: 'SGD' }],
}));
jest.useFakeTimers();

const BASELINE_LABEL = 'Baseline (kWh a day)';

function renderPolicyScreen({ site, report, zones = [] } = {}) {
  return renderApp({
    route: { name: 'EnergyPolicy', params: { siteId: SITE_ID } },
    data: { sites: [buildSite(site)], zones },
    prepareApi: (api) => api.respond('getEnergy', () => buildEnergyReport(report)),
  });
}

async function savePolicy(api) {
  await pressButton('Save');
  await screen.findByText('Energy policy saved');
  return api.getRequests('updateSite')[0].body;
}

it("saves decimal commas with the phone's currency and closes", async () => {
  const { api, navigation } = await renderPolicyScreen();
  await fillField(BASELINE_LABEL, '180,5');
  await fillField('Price per kWh', '0,298');

  expect(await savePolicy(api)).toEqual(
    buildEnergyPolicy({ baselineKwhPerDay: 180.5, tariffPerKwh: 0.298, currency: 'SGD' }),
  );
  expect(navigation.getCurrentRoute().name).not.toBe('EnergyPolicy');
});

it('clears the baseline and keeps the stored currency', async () => {
  const energyPolicy = buildEnergyPolicy({ baselineKwhPerDay: 180, currency: 'EUR' });
  const { api } = await renderPolicyScreen({ site: { energyPolicy } });
  await fillField(BASELINE_LABEL, '');

  expect(await savePolicy(api)).toMatchObject({ baselineKwhPerDay: null, currency: 'EUR' });
});

it.each([
  ['1,250', 'This could be read in two ways. Type 1250 or 1.25.'],
  ['0', 'Enter a number from 0.1 to 10,000,000.'],
])('refuses the baseline "%s" with the reason', async (text, expectedMessage) => {
  const { api } = await renderPolicyScreen();
  await fillField(BASELINE_LABEL, text);

  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.getRequests('updateSite')).toEqual([]);
});

it('finds a currency by its country', async () => {
  const { api } = await renderPolicyScreen();
  await pressButton(/Currency/);
  await fillField('Search by name, code or country', 'japan');
  await selectOption(/JPY/);

  expect(await savePolicy(api)).toMatchObject({ currency: 'JPY' });
});

it('describes a meter whose switch is off as not a sub-meter', async () => {
  await renderPolicyScreen();

  expect(await screen.findByText('Not a sub-meter, counted in the total')).toBeOnTheScreen();
});

it('saves a sub-meter', async () => {
  const meters = [buildMeterUse(), buildMeterUse({ id: 'meter-2', name: 'Chiller' })];
  const { api } = await renderPolicyScreen({ report: { meters } });
  await toggleSwitch('Chiller');

  expect(await savePolicy(api)).toMatchObject({ subMeterIds: ['meter-2'] });
});

it('refuses to make every meter a sub-meter', async () => {
  await renderPolicyScreen();
  await toggleSwitch('Main meter');

  await pressButton('Save');

  expect(await screen.findByText(/At least one meter/)).toBeOnTheScreen();
});

it('saves the limits', async () => {
  const { api } = await renderPolicyScreen();
  await pressButton('Decrease Maximum light level');
  await pressButton('Increase Lowest cooling temperature');
  await pressButton('Decrease Highest heating temperature');

  expect(await savePolicy(api)).toMatchObject({
    maxLightLevel: 95,
    minCoolingSetpointC: 17,
    maxHeatingSetpointC: 29,
  });
});

it('keeps the input when saving fails', async () => {
  const { api } = await renderPolicyScreen();
  api.fail('updateSite', buildApiError(500, 'error'));
  await fillField(BASELINE_LABEL, '180');

  await pressButton('Save');

  expect(await screen.findByText(i18n.t('errors.server'))).toBeOnTheScreen();
  expect(screen.getByLabelText(BASELINE_LABEL)).toHaveDisplayValue('180');
});

it('is read-only for a manager', async () => {
  const energyPolicy = buildEnergyPolicy({ tariffPerKwh: 0.2985, currency: 'SGD' });
  await renderPolicyScreen({ site: { role: 'manager', energyPolicy } });

  expect(await screen.findByText('100 kWh a day, entered by hand')).toBeOnTheScreen();
  expect(screen.getByText('0.2985 SGD per kWh')).toBeOnTheScreen();
  expect(screen.queryByText('Save')).toBeNull();
});
