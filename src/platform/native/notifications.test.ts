import * as Notifications from 'expo-notifications';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const [[foregroundHandler]] = library.setNotificationHandler.mock.calls;
const notification = { id: 'push-1', title: 'Motion', body: 'Store room', alertId: 'alert-1' };
const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(() => {
  jest.clearAllMocks();
  library.getLastNotificationResponse.mockReturnValue(null);
  library.setNotificationChannelAsync.mockResolvedValue(null);
  library.getPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'requestable'],
  ['denied', true, 'requestable'],
  ['denied', false, 'refused'],
])('status %s with canAskAgain %s maps to %s', async (status, canAskAgain, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('a blocked Android channel maps to refused', async () => {
  library.setNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await notifications.getPermission()).toBe('refused');
});

test('a notification is presented in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('a notification is scheduled on the alerts channel with its alertId', async () => {
  expect(await notifications.showNotification(notification)).toBe(true);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'push-1',
    content: { title: 'Motion', body: 'Store room', sound: true, data: { alertId: 'alert-1' } },
    trigger: { channelId: 'alerts' },
  });
});

test('nothing is scheduled without the permission', async () => {
  library.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await notifications.showNotification(notification)).toBe(false);
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('the tap that launched the app is reported and cleared', () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValue(buildResponse({ alertId: 'alert-1' }));

  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('alert-1');
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a later tap is reported only if it has an alertId', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  const [[emitResponse]] = library.addNotificationResponseReceivedListener.mock.calls;

  emitResponse(buildResponse({}));
  emitResponse(buildResponse({ alertId: 'alert-2' }));

  expect(listener.mock.calls).toEqual([['alert-2']]);
});
