import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { renderApp } from '@/lib/test-utils';
import { NETWORK_ERROR, SITE_ID } from '@dev/fake-api';

const findBatterySwitch = () => screen.findByRole('switch', { name: /battery/i });

const renderPreferences = (mutedAlertKinds) =>
  renderApp({
    route: { name: 'NotificationSettings', params: { siteId: SITE_ID } },
    prepareApi: (api) => api.respond('getNotificationPreferences', () => ({ mutedAlertKinds })),
  });

test.each([
  [['offline'], ['offline', 'low_battery']],
  [['offline', 'low_battery'], ['offline']],
])('toggling low_battery with %j muted saves %j', async (mutedAlertKinds, expectedKinds) => {
  const { api } = await renderPreferences(mutedAlertKinds);

  await userEvent.press(await findBatterySwitch());

  await waitFor(() =>
    expect(api.getRequests('updateNotificationPreferences')).toMatchObject([
      { path: { siteId: SITE_ID }, body: { mutedAlertKinds: expectedKinds } },
    ]),
  );
});

test('a saved preference stays on the switch', async () => {
  const { queryClient } = await renderPreferences([]);

  await userEvent.press(await findBatterySwitch());
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));

  expect(await findBatterySwitch()).not.toBeChecked();
});

test('a failed save is reported and restores the switch', async () => {
  const { api } = await renderPreferences([]);
  api.fail('updateNotificationPreferences', NETWORK_ERROR);

  await userEvent.press(await findBatterySwitch());

  expect(await screen.findByText("Couldn't save your choice")).toBeOnTheScreen();
  await waitFor(async () => expect(await findBatterySwitch()).toBeChecked());
});

test('pull to refresh shows a change made on another phone', async () => {
  const { api } = await renderPreferences([]);
  await findBatterySwitch();
  api.respond('getNotificationPreferences', () => ({ mutedAlertKinds: ['low_battery'] }));

  await fireEventAsync(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  await waitFor(async () => expect(await findBatterySwitch()).not.toBeChecked());
});

test('the switches are disabled offline', async () => {
  const { phone } = await renderPreferences([]);
  await findBatterySwitch();

  await phone.setHasNetwork(false);

  expect(await findBatterySwitch()).toBeDisabled();
});
