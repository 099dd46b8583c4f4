import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, selectOption, toggleCheckbox, toggleSwitch } from '@/lib/input-test-utils';
import { renderApp } from '@/lib/test-utils';
import {
  buildApiError,
  buildClosedDay,
  buildConflictError,
  buildSchedule,
  buildZone,
  SITE_ID,
} from '@dev/fake-api';

jest.useFakeTimers();
beforeEach(() => jest.setSystemTime(Date.parse('2027-02-03T14:20:00+07:00')));

const ZONE = buildZone({
  calendar: { scheduleId: 'running', closedDayId: null, nextBoundaryAt: null },
});
const RUNNING_SCHEDULE = buildSchedule({ id: 'running', zoneId: ZONE.id });
const DISABLED_SCHEDULE = buildSchedule({
  zoneId: ZONE.id,
  start: '17:00',
  targetMode: 'stealth',
  enabled: false,
});
const SWITCH_LABEL = 'Stealth, Mon–Fri 17:00 – 19:00';

function renderSchedules(data = {}, prepareApi = undefined) {
  return renderApp({
    route: { name: 'Schedules', params: { siteId: SITE_ID, zoneId: ZONE.id } },
    data: { zones: [ZONE], schedules: [RUNNING_SCHEDULE, DISABLED_SCHEDULE], ...data },
    prepareApi,
  });
}

it("shows only this zone's schedules, in site time", async () => {
  await renderSchedules({ schedules: [RUNNING_SCHEDULE, buildSchedule({ start: '05:00' })] });

  expect(await screen.findByLabelText('Wednesday, today: Auto 08:00 – 19:00')).toBeOnTheScreen();
  expect(screen.getByText('Ho Chi Minh time')).toBeOnTheScreen();
});

it('names the next closed day that includes the zone', async () => {
  const otherZoneClosedDay = buildClosedDay({ name: 'Repairs', firstDate: '2027-02-04' });
  await renderSchedules({
    closedDays: [otherZoneClosedDay, buildClosedDay({ zoneIds: [ZONE.id] })],
  });

  expect(await screen.findByText('Next: Lunar New Year, 6–8 Feb')).toBeOnTheScreen();
});

it('enables a schedule', async () => {
  await renderSchedules({ schedules: [DISABLED_SCHEDULE] });

  await toggleSwitch(SWITCH_LABEL);

  expect(await screen.findByLabelText('Monday: Stealth 17:00 – 19:00')).toBeOnTheScreen();
});

it('rolls back the switch and explains a conflict', async () => {
  const { api } = await renderSchedules();
  api.fail('updateSchedule', buildConflictError());
  const releaseResponse = api.delay('updateSchedule');

  await toggleSwitch(SWITCH_LABEL);
  await waitFor(() => expect(screen.getByLabelText(SWITCH_LABEL)).toBeChecked());
  releaseResponse();

  expect(await screen.findByText(/^Overlaps Auto, Monday/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText(SWITCH_LABEL)).not.toBeChecked());
});

it('reports a failed switch after the user has left the screen', async () => {
  const { api } = await renderSchedules();
  api.fail('updateSchedule', buildConflictError());
  const releaseResponse = api.delay('updateSchedule');
  await toggleSwitch(SWITCH_LABEL);

  await pressButton('Back');
  releaseResponse();

  expect(await screen.findByText("Couldn't turn this schedule on")).toBeOnTheScreen();
});

it('deletes the running schedule after a warning', async () => {
  await renderSchedules({ schedules: [RUNNING_SCHEDULE] });

  await pressButton(/Running now/);
  await pressButton('Delete');
  expect(screen.getByText(/will return to Auto at once/)).toBeOnTheScreen();
  await pressButton('Delete schedule');

  expect(await screen.findByText('No schedules yet')).toBeOnTheScreen();
});

it('keeps the form values while the first scene is created', async () => {
  const { navigation } = await renderSchedules({ schedules: [] });
  await pressButton('Create a schedule');
  await toggleCheckbox('Sunday');
  await selectOption('Run a scene');

  await pressButton('Create a scene');
  expect(navigation.getCurrentRoute().name).toBe('SceneEditor');
  expect(screen.queryByText('New schedule')).toBeNull();
  act(() => navigation.goBack());

  expect(await screen.findByLabelText('Sunday')).toBeChecked();
});

it('shows a skeleton while the schedules load', async () => {
  await renderSchedules({}, (api) => api.delay('listSchedules'));
  await screen.findByLabelText('Add schedule');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('retries a failed load', async () => {
  const { api } = await renderSchedules({}, (fakeApi) =>
    fakeApi.fail('listSchedules', buildApiError(500, 'error')),
  );
  await screen.findByText("Couldn't load this");
  api.restore('listSchedules');

  await pressButton('Retry');

  expect(await screen.findByText('This week')).toBeOnTheScreen();
});

it('disables changes while offline', async () => {
  const { phone } = await renderSchedules();
  await screen.findByText('This week');

  await phone.setHasNetwork(false);

  expect(screen.getByLabelText(SWITCH_LABEL)).toBeDisabled();
  expect(screen.getByLabelText('Add schedule')).toBeDisabled();
});

it('closes when another phone deletes the zone', async () => {
  const { socket, navigation } = await renderSchedules();
  await screen.findByText('This week');

  await socket.emit('zone:delete', { siteId: SITE_ID, zoneId: ZONE.id });

  expect(await screen.findByText('Zone deleted')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('Zones');
});
