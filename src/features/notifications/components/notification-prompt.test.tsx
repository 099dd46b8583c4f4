import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';

import { NotificationPrompt } from './notification-prompt';

async function renderPrompt(notifications) {
  const app = await renderScreen(<NotificationPrompt />, { adapters: { notifications } });
  await screen.findByRole('alert');
  return app;
}

test('the phone is not registered before the permission is granted', async () => {
  const { api } = await renderPrompt();

  expect(api.getRequests('registerPushToken')).toEqual([]);
});

test('granting the permission hides the prompt and registers the phone', async () => {
  const { api } = await renderPrompt();

  await pressButton('Turn on');

  await waitFor(() => expect(api.getRequests('registerPushToken')).toHaveLength(1));
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a refusal explains that alerts come by e-mail', async () => {
  await renderPrompt({ requestResult: 'refused' });

  await pressButton('Turn on');

  expect(await screen.findByText(/still come by e-mail/)).toBeOnTheScreen();
});

test('a refused permission links to the system settings', async () => {
  const { adapters } = await renderPrompt({ permission: 'refused' });

  await pressButton('Open settings');

  expect(adapters.openSystemSettings).toHaveBeenCalled();
});

test('a permission granted in the system settings is read on resuming', async () => {
  const { adapters, phone } = await renderPrompt({ permission: 'refused' });
  await phone.setAppState('background');
  adapters.notifications.permission = 'granted';

  await phone.setAppState('active');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
