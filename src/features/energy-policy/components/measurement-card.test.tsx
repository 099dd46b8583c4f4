import { screen } from '@testing-library/react-native';

import { MeasurementCard } from '@/features/energy-policy/components/measurement-card';
import { i18n } from '@/lib/i18n';
import { pressButton } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import {
  buildApiError,
  buildEnergyBaseline,
  buildEnergyReport,
  buildZone,
  SITE_ID,
} from '@dev/fake-api';

jest.useFakeTimers();

const lobby = buildZone({ name: 'Lobby', mode: 'manual' });
const office = buildZone({ name: 'Open office', mode: 'auto' });
const storeRoom = buildZone({ name: 'Store room', mode: 'antitheft' });

function renderCard({ baseline, report, zones = [lobby, office, storeRoom], canEdit = true } = {}) {
  const energyReport = buildEnergyReport({
    baseline: buildEnergyBaseline({ kwhPerDay: null, origin: null, ...baseline }),
    ...report,
  });
  return renderScreen(
    <MeasurementCard siteId={SITE_ID} report={energyReport} zones={zones} canEdit={canEdit} />,
  );
}

it('lists only the zones that are not in Manual', async () => {
  await renderCard();

  expect(screen.getByText('2 zones are not in Manual yet')).toBeOnTheScreen();
  expect(screen.getByText('Open office')).toBeOnTheScreen();
  expect(screen.queryByText('Lobby')).toBeNull();
});

it('warns about armed zones before it sends a command', async () => {
  const { api } = await renderCard();

  await pressButton('Put all zones in Manual');

  expect(screen.getByText(/Anti-theft stops watching Store room/)).toBeOnTheScreen();
  expect(api.getRequests('createCommand')).toEqual([]);
});

it('sets the remaining zones to Manual after confirmation', async () => {
  const { api } = await renderCard();
  await pressButton('Put all zones in Manual');

  await pressButton('Switch to Manual');

  await screen.findByText('All zones are in Manual');
  expect(api.data.commands).toMatchObject(
    [office, storeRoom].map(({ id }) => ({
      zoneId: id,
      action: 'mode',
      value: { mode: 'manual' },
    })),
  );
});

it('shows a failed mode change in the sheet', async () => {
  const { api } = await renderCard();
  api.fail('createCommand', buildApiError(500, 'error'));
  await pressButton('Put all zones in Manual');

  await pressButton('Switch to Manual');

  expect(await screen.findByText(i18n.t('errors.server'))).toBeOnTheScreen();
});

it.each([
  ['Day 3 of 7', { zones: [lobby], baseline: { measuredDayCount: 2 } }],
  ['Measuring is paused', { baseline: { measuredDayCount: 2 } }],
  [
    /used 182 kWh a day/,
    { baseline: { measuredDayCount: 7, kwhPerDay: 182.3, origin: 'measured' } },
  ],
  [
    /entered by hand is used/,
    { baseline: { measuredDayCount: 7, kwhPerDay: 90, origin: 'entered' } },
  ],
  [/Measuring needs a meter/, { zones: [lobby], report: { meters: [] } }],
])('shows %s', async (expectedText, options) => {
  await renderCard(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('offers no mode change when read-only', async () => {
  await renderCard({ canEdit: false });

  expect(screen.queryByText('Put all zones in Manual')).toBeNull();
});
