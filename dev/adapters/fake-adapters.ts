import { useLayoutEffect } from 'react';

import type { Adapters, CameraStatus, PositionResult, QrScannerProps } from '@/platform';

export type FakeAdapterOptions = {
  token?: string | null;
  position?: PositionResult;
  cameraStatus?: CameraStatus;
};

export type FakeAdapters = Adapters & {
  /** Reports `text` as a scanned QR code to every mounted scanner. */
  scanQrCode: (text: string) => void;
  isTorchOn: () => boolean;
};

export function createFakeAdapters({
  token = null,
  position = { status: 'unavailable' },
  cameraStatus = 'ready',
}: FakeAdapterOptions = {}): FakeAdapters {
  let storedToken = token;
  const mountedScanners = new Set<QrScannerProps>();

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
    location: { getCurrentPosition: async () => position },
    openSystemSettings: jest.fn(),
    QrScanner: FakeQrScanner,
    scanQrCode: (text) => mountedScanners.forEach((scanner) => scanner.onScan(text)),
    isTorchOn: () => [...mountedScanners].some((scanner) => scanner.isTorchOn),
  };
}
