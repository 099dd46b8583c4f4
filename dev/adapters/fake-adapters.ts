import { createElement, useLayoutEffect } from 'react';
import { TextInput } from 'react-native';

import type {
  Adapters,
  CameraStatus,
  DateTimePickerProps,
  PositionResult,
  QrScannerProps,
  UploadFile,
} from '@/platform';

import { type FakeNotificationOptions, FakeNotifications } from './fake-notifications';

export type FakeAdapterOptions = {
  token?: string | null;
  position?: PositionResult;
  cameraStatus?: CameraStatus;
  notifications?: FakeNotificationOptions;
  /** The result of the photo picker. By default the user cancels it. */
  photo?: UploadFile | null;
};

export type FakeAdapters = Adapters & {
  notifications: FakeNotifications;
  /** Reports `text` as a scanned QR code to every mounted scanner. */
  scanQrCode: (text: string) => void;
  isTorchOn: () => boolean;
  /** Reports `result` to every `watchPosition` listener. */
  emitPosition: (result: PositionResult) => void;
};

/** While open, renders an input labelled "<label> picker" whose text is the confirmed value. */
function FakeDateTimePicker({ label, value, onChange, isOpen, onClose }: DateTimePickerProps) {
  function confirmValue(text: string) {
    onChange(text);
    onClose();
  }

  return isOpen
    ? createElement(TextInput, {
        'aria-label': `${label} picker`,
        value,
        onChangeText: confirmValue,
      })
    : null;
}

export function createFakeAdapters({
  token = null,
  position = { status: 'unavailable' },
  cameraStatus = 'ready',
  notifications,
  photo = null,
}: FakeAdapterOptions = {}): FakeAdapters {
  let storedToken = token;
  const mountedScanners = new Set<QrScannerProps>();
  const positionListeners = new Set<(result: PositionResult) => void>();

  function FakeQrScanner(props: QrScannerProps) {
    const { onStatusChange } = props;
    // Layout effects run with the commit, so a test can scan as soon as it finds the screen.
    useLayoutEffect(() => onStatusChange(cameraStatus), [onStatusChange]);
    useLayoutEffect(() => {
      mountedScanners.add(props);
      return () => {
        mountedScanners.delete(props);
      };
    }, [props]);
    return null;
  }

  return {
    tokenStorage: {
      getToken: async () => storedToken,
      setToken: async (newToken) => {
        storedToken = newToken;
      },
      deleteToken: async () => {
        storedToken = null;
      },
    },
    location: {
      getCurrentPosition: async () => position,
      watchPosition: (listener) => {
        positionListeners.add(listener);
        listener(position);
        return () => void positionListeners.delete(listener);
      },
    },
    emitPosition: (result) => positionListeners.forEach((listener) => listener(result)),
    notifications: new FakeNotifications(notifications),
    DateTimePicker: FakeDateTimePicker,
    pickPhoto: jest.fn().mockResolvedValue(photo),
    shareText: jest.fn().mockResolvedValue(undefined),
    shareFile: jest.fn().mockResolvedValue(undefined),
    openSystemSettings: jest.fn(),
    QrScanner: FakeQrScanner,
    scanQrCode: (text) => mountedScanners.forEach((scanner) => scanner.onScan(text)),
    isTorchOn: () => [...mountedScanners].some((scanner) => scanner.isTorchOn),
  };
}
