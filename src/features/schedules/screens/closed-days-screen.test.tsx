import { screen } from '@testing-library/react-native';

import {
  fillField,
  pickDateTime,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildClosedDay, buildZone, SITE_ID } from '@dev/fake-api';

import { ClosedDaysScreen } from './closed-days-screen';

jest.useFakeTimers();
beforeEach(() => jest.setSystemTime(Date.parse('2027-02-03T14:20:00+07:00')));

const ZONES = ['Open office', 'Lobby'].map((name) => buildZone({ name }));
const ZONE_IDS = ZONES.map((zone) => zone.id);
const CLOSED_DAY = buildClosedDay({ zoneIds: ZONE_IDS });

function renderClosedDays(closedDays) {
  return renderScreen(
    <ClosedDaysScreen navigation={{ goBack: jest.fn() }} route={{ params: { siteId: SITE_ID } }} />,
    { data: { zones: ZONES, closedDays } },
  );
}

it('marks the current closed day and omits a past one', async () => {
  await renderClosedDays([
    buildClosedDay({ name: 'New Year', firstDate: '2027-01-01', lastDate: '2027-01-01' }),
    buildClosedDay({ name: 'Repairs', firstDate: '2027-01-30', lastDate: '2027-02-03' }),
  ]);

  expect(await screen.findByText('30 Jan – 3 Feb · Doors only')).toBeOnTheScreen();
  expect(screen.getByText('Now')).toBeOnTheScreen();
  expect(screen.queryByText('New Year')).toBeNull();
});

it('creates one day for all zones by default', async () => {
  const { api } = await renderClosedDays([]);

  await pressButton('Add a holiday');
  await fillField('Name', ' Labour Day ');
  await pickDateTime('First day', '2027-05-01');
  await pressButton('Save');

  expect(await screen.findByText('1 May · Off · All zones')).toBeOnTheScreen();
  expect(api.data.closedDays).toMatchObject([{ name: 'Labour Day', zoneIds: ZONE_IDS }]);
});

it('keeps a one-day range when the first date moves earlier', async () => {
  const { api } = await renderClosedDays([]);

  await pressButton('Add a holiday');
  await fillField('Name', 'Storm');
  await pickDateTime('First day', '2027-02-03');
  await pressButton('Save');

  await screen.findByText('Closed days saved');
  expect(api.data.closedDays).toMatchObject([{ firstDate: '2027-02-03', lastDate: '2027-02-03' }]);
});

it('changes the zones of a closed day', async () => {
  await renderClosedDays([CLOSED_DAY]);

  await pressButton(/Lunar New Year/);
  await toggleCheckbox('Lobby');
  await pressButton('Save');

  expect(await screen.findByText('6–8 Feb · Off · 1 zone')).toBeOnTheScreen();
});

it('omits a deleted zone from the request', async () => {
  const { api } = await renderClosedDays([buildClosedDay({ zoneIds: [...ZONE_IDS, 'deleted'] })]);

  await pressButton(/Lunar New Year/);
  await pressButton('Save');

  await screen.findByText('Closed days saved');
  expect(api.data.closedDays[0].zoneIds).toEqual(ZONE_IDS);
});

it('requires a name', async () => {
  await renderClosedDays([]);

  await pressButton('Add closed days');
  await pressButton('Save');

  expect(await screen.findByText(/Enter a name/)).toBeOnTheScreen();
});

it.each([
  ['2027-02-06', '2027-02-05', /can't be before the first/],
  ['2027-02-01', '2027-02-02', /have already passed/],
])('rejects the range %s to %s', async (firstDate, lastDate, expected) => {
  await renderClosedDays([CLOSED_DAY]);

  await pressButton(/Lunar New Year/);
  await pickDateTime('First day', firstDate);
  await pickDateTime('Last day', lastDate);
  await pressButton('Save');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('deletes a closed day after confirmation', async () => {
  await renderClosedDays([CLOSED_DAY]);

  await pressButton(/Lunar New Year/);
  await pressButton('Delete');
  await pressButton('Delete closed days');

  expect(await screen.findByText('No closed days')).toBeOnTheScreen();
});

it('sets the mode of a closed day to Anti-theft', async () => {
  await renderClosedDays([CLOSED_DAY]);

  await pressButton(/Lunar New Year/);
  await selectOption('Anti-theft');
  await pressButton('Save');

  expect(await screen.findByText(/· Anti-theft ·/)).toBeOnTheScreen();
});
