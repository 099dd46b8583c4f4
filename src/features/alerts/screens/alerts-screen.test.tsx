import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/lib/test-utils';
import { buildAlert, buildApiError, buildDevice, SITE_ID } from '@dev/fake-api';

const intrusion = buildAlert({ zoneId: 'zone-store' });
const camera = buildDevice({ type: 'camera', zoneId: intrusion.zoneId });
const forcedDoor = buildAlert({ kind: 'door_forced', sourceName: 'Loading bay' });
const clearedOutage = buildAlert({
  kind: 'offline',
  state: 'cleared',
  sourceName: 'Gateway',
  at: '2027-01-03T06:29:00+07:00',
  clearedAt: '2027-01-03T06:41:00+07:00',
});

function renderAlerts(data, prepareApi) {
  const route = { name: 'SiteHome', params: { siteId: SITE_ID, screen: 'Alerts' } };
  return renderApp({ route, data, prepareApi });
}

const pressText = async (text) => userEvent.press(await screen.findByText(text));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-04T14:04:00+07:00') }));

async function renderLiveAlert() {
  const { api, socket } = await renderAlerts({});
  await screen.findByText('All clear');
  api.data.sites[0].summary.openAlertCount = 1;
  await socket.emit('alert', intrusion);
}

it('replaces "All clear" with a live alert and its age', async () => {
  await renderLiveAlert();

  expect(await screen.findByText('Motion in Store room')).toBeOnTheScreen();
  expect(screen.getByText('2 min ago')).toBeOnTheScreen();
});

it('counts a live alert on the chip and the tab', async () => {
  await renderLiveAlert();

  expect(await screen.findByText('Open 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Alerts, 1 open')).toBeOnTheScreen();
});

it('moves an acknowledged alert to "Earlier today", which omits other days', async () => {
  const { api } = await renderAlerts({ alerts: [intrusion, clearedOutage] });

  await pressText('Acknowledge');

  expect(
    await screen.findByText(`Acknowledged by ${api.data.user.displayName} · 14:02`),
  ).toBeOnTheScreen();
  expect(screen.getByText('Earlier today')).toBeOnTheScreen();
  expect(screen.queryByText('Gateway was offline')).toBeNull();
});

it('keeps an alert open when acknowledging fails', async () => {
  const { api } = await renderAlerts({ alerts: [intrusion] });
  api.fail('acknowledgeAlert', buildApiError(500, 'error'));

  await pressText('Acknowledge');

  expect(await screen.findByText("Couldn't acknowledge the alert")).toBeOnTheScreen();
  expect(screen.getByLabelText('Acknowledge')).toBeEnabled();
});

it('tells a screen reader which alert Acknowledge applies to', async () => {
  await renderAlerts({ alerts: [intrusion, forcedDoor] });

  expect(await screen.findByHintText('Loading bay forced open')).toHaveAccessibleName(
    'Acknowledge',
  );
});

it('disables Acknowledge offline', async () => {
  const { socket } = await renderAlerts({ alerts: [intrusion] });
  await screen.findByText('Acknowledge');

  await socket.disconnect();

  expect(screen.getByLabelText('Acknowledge')).toBeDisabled();
});

describe('with an acknowledged outage from an earlier day', () => {
  const outage = { ...clearedOutage, state: 'acked', ackAt: clearedOutage.at, clearedAt: null };

  it('does not say "All clear"', async () => {
    await renderAlerts({ alerts: [outage] });

    expect(await screen.findByText("1 acknowledged problem isn't over yet.")).toBeOnTheScreen();
    expect(screen.queryByText('All clear')).toBeNull();
  });

  it('leads to the outage', async () => {
    await renderAlerts({ alerts: [outage] });

    await pressText('Show acknowledged');

    expect(await screen.findByText('Gateway is offline')).toBeOnTheScreen();
  });
});

it('filters by state', async () => {
  await renderAlerts({ alerts: [intrusion, clearedOutage] });

  await pressText('Cleared');

  expect(await screen.findByText('Back after 12 min · 06:41')).toBeOnTheScreen();
  expect(screen.queryByText('Motion in Store room')).toBeNull();
});

it('offers to clear a kind filter that matches nothing', async () => {
  await renderAlerts({ alerts: [intrusion] });
  await userEvent.press(await screen.findByLabelText('Kind of alert'));
  await pressText('Low battery');
  await screen.findByText('No alerts of this kind');

  await pressText('Show all kinds');

  expect(await screen.findByText('Motion in Store room')).toBeOnTheScreen();
});

it('opens the camera from the only alert whose zone has one', async () => {
  const { navigation } = await renderAlerts({ alerts: [intrusion, forcedDoor], devices: [camera] });

  await pressText('View camera');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'CameraView',
    params: { deviceId: camera.id },
  });
});

it('loads the next page at the end of the list', async () => {
  await renderAlerts({}, (api) =>
    api.respond('listAlerts', ({ query }) => {
      if (query.state !== 'open') {
        return { results: [], nextCursor: null };
      }
      return query.cursor
        ? { results: [forcedDoor], nextCursor: null }
        : { results: [intrusion], nextCursor: 'page-2' };
    }),
  );

  expect(await screen.findByText('Loading bay forced open')).toBeOnTheScreen();
});

it('retries a failed load', async () => {
  const { api } = await renderAlerts({ alerts: [intrusion] }, (fakeApi) =>
    fakeApi.fail('listAlerts', buildApiError(500, 'error')),
  );
  await screen.findByText('Retry');
  api.restore('listAlerts');

  await pressText('Retry');

  expect(await screen.findByText('Motion in Store room')).toBeOnTheScreen();
});
