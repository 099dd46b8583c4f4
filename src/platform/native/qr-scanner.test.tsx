import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { AppState } from 'react-native';

import { QrScanner } from './qr-scanner';

const mockGetPermission = jest.fn();

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  useCameraPermissions: jest.requireActual('expo').createPermissionHook({
    getMethod: () => mockGetPermission(),
    requestMethod: () => mockGetPermission(),
  }),
}));

async function renderScanner(permission) {
  const props = { isTorchOn: false, onScan: jest.fn(), onStatusChange: jest.fn() };
  mockGetPermission.mockResolvedValue(permission);
  await renderAsync(<QrScanner {...props} />);
  return props;
}

test('reports the text of a scanned code', async () => {
  const { onScan } = await renderScanner({ granted: true });

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data: 'AAAA1111' });

  expect(onScan).toHaveBeenCalledWith('AAAA1111');
});

test('reports a refused permission and mounts no camera', async () => {
  const { onStatusChange } = await renderScanner({ granted: false });

  expect(onStatusChange).toHaveBeenCalledWith('refused');
  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
});

test('mounts the camera after the permission is granted in the system settings', async () => {
  await renderScanner({ granted: false });
  mockGetPermission.mockResolvedValue({ granted: true });
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  await act(async () => onAppStateChange('active'));

  expect(screen.UNSAFE_queryByType(CameraView)).not.toBeNull();
});
