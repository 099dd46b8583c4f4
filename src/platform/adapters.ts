import type { ComponentType } from 'react';

export type TokenStorage = {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

export type PositionResult =
  | { status: 'located'; lat: number; lng: number; accuracyMeters: number | null }
  | { status: 'refused' }
  | { status: 'unavailable' };

export type LocationAdapter = {
  /** Requests the foreground permission, then reads the position once. */
  getCurrentPosition: () => Promise<PositionResult>;
};

export type CameraStatus = 'starting' | 'ready' | 'refused' | 'unavailable';

export type QrScannerProps = {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a QR code is in view. */
  onScan: (text: string) => void;
  onStatusChange: (status: CameraStatus) => void;
};

/** The phone capabilities that an entry point injects into the app. */
export type Adapters = {
  tokenStorage: TokenStorage;
  location: LocationAdapter;
  /** Opens the app's page in the system settings, where a refused permission can be granted. */
  openSystemSettings: () => void;
  /** Requests the camera permission on mount, and fills its parent with the preview. */
  QrScanner: ComponentType<QrScannerProps>;
};
