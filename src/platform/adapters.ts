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
  /** Requests the foreground permission, then reports updates. Returns an unsubscribe function. */
  watchPosition: (listener: (result: PositionResult) => void) => () => void;
};

export type CameraStatus = 'starting' | 'ready' | 'refused' | 'unavailable';

export type QrScannerProps = {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a QR code is in view. */
  onScan: (text: string) => void;
  onStatusChange: (status: CameraStatus) => void;
};

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  label: string;
  /** A wall-clock value without a timezone: YYYY-MM-DD or HH:mm, depending on `mode`. */
  value: string;
  /** Called when the user confirms a value, before `onClose`. */
  onChange: (value: string) => void;
  isOpen: boolean;
  onClose: () => void;
};

export type SharedFile = { fileName: string; mimeType: string; content: string };

/** A file for `FormData`. React Native reads the content from `uri`. */
export type UploadFile = { uri: string; name: string; type: string } | Blob;

/** `requestable`: the system dialog can be shown. `refused`: only the system settings can grant it. */
export type NotificationPermission = 'requestable' | 'granted' | 'refused';

export type LocalNotification = { id: string; title: string; body: string; alertId: string | null };

export type NotificationsAdapter = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Presents `notification` immediately. Returns false if the permission prevents that. */
  showNotification: (notification: LocalNotification) => Promise<boolean>;
  /**
   * Reports the `alertId` of each tapped notification once, including a tap that launched the app.
   * Returns an unsubscribe function.
   */
  subscribeToTaps: (listener: (alertId: string) => void) => () => void;
};

/** The phone capabilities that an entry point injects into the app. */
export type Adapters = {
  tokenStorage: TokenStorage;
  location: LocationAdapter;
  notifications: NotificationsAdapter;
  /** Opens the app's page in the system settings, where a refused permission can be granted. */
  openSystemSettings: () => void;
  /** Requests the camera permission on mount, and fills its parent with the preview. */
  QrScanner: ComponentType<QrScannerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Opens the system photo picker, which needs no permission. Returns null if cancelled. */
  pickPhoto: () => Promise<UploadFile | null>;
  /** Opens the system share sheet. Cancelling it is not an error. */
  shareText: (text: string) => Promise<void>;
  /** Like `shareText`, for a UTF-8 file. */
  shareFile: (file: SharedFile) => Promise<void>;
};
