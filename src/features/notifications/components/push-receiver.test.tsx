import { act, screen, waitFor } from '@testing-library/react-native';

import { setSessionToken } from '@/features/auth/session-store';
import { renderApp } from '@/lib/test-utils';
import { buildAlert } from '@dev/fake-api';

const alert = buildAlert();
const alertRoute = { name: 'AlertDetail', params: { alertId: alert.id } };
const push = { id: 'push-1', title: 'Motion in Store room', body: 'Office', alertId: alert.id };

const renderReceiver = (notifications, adapterOptions) =>
  renderApp({ data: { alerts: [alert] }, adapters: { notifications, ...adapterOptions } });

async function renderRegisteredApp() {
  const app = await renderReceiver({ permission: 'granted' });
  await waitFor(() => expect(app.api.getRequests('registerPushToken')).toHaveLength(1));
  return app;
}

test('a push event is shown and confirmed', async () => {
  const { api, socket, adapters } = await renderRegisteredApp();

  await socket.emit('push', push);

  expect(adapters.notifications.shownNotifications).toEqual([push]);
  await waitFor(() =>
    expect(api.getRequests('confirmPush')).toMatchObject([{ path: { pushId: push.id } }]),
  );
});

test.each([
  ['is not permitted', async () => false],
  ['throws', () => Promise.reject(new Error('Scheduling failed.'))],
])('a push whose notification %s is not confirmed', async (_description, showNotification) => {
  const { api, socket, adapters, queryClient } = await renderRegisteredApp();
  adapters.notifications.showNotification = showNotification;

  await socket.emit('push', push);
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));

  expect(api.getRequests('confirmPush')).toEqual([]);
});

test('registration repeats with the same installation id after an offline period', async () => {
  const { api, phone } = await renderRegisteredApp();
  await phone.setHasNetwork(false);

  await phone.setHasNetwork(true);

  await waitFor(() => expect(api.getRequests('registerPushToken')).toHaveLength(2));
  const [firstRequest, secondRequest] = api.getRequests('registerPushToken');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('a new session registers the phone again', async () => {
  const { api } = await renderRegisteredApp();
  await act(async () => setSessionToken(null));

  await act(async () => setSessionToken('next-session'));

  await waitFor(() => expect(api.getRequests('registerPushToken')[1]?.token).toBe('next-session'));
});

test('a tapped notification opens its alert', async () => {
  const { adapters, navigation } = await renderRegisteredApp();

  await act(async () => adapters.notifications.tapNotification(alert.id));

  expect(navigation.getCurrentRoute()).toMatchObject(alertRoute);
});

test('a tap that launches the app opens its alert above the site list', async () => {
  const { navigation } = await renderReceiver({ launchAlertId: alert.id });

  await waitFor(() =>
    expect(navigation.getRootState().routes).toMatchObject([{ name: 'SiteList' }, alertRoute]),
  );
});

test('a tap that launches the signed-out app opens its alert after sign-in', async () => {
  const { navigation } = await renderReceiver({ launchAlertId: alert.id }, { token: null });
  await screen.findByLabelText('Password');

  await act(async () => setSessionToken('next-session'));

  await waitFor(() =>
    expect(navigation.getRootState().routes).toMatchObject([{ name: 'SiteList' }, alertRoute]),
  );
});
