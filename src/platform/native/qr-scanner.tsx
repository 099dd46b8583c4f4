import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState, StyleSheet } from 'react-native';

import type { QrScannerProps } from '@/platform';

export function QrScanner({ isTorchOn, onScan, onStatusChange }: QrScannerProps) {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const isGranted = permission?.granted;

  useEffect(() => {
    if (isGranted === false) {
      onStatusChange('refused');
    }
  }, [isGranted, onStatusChange]);

  // useCameraPermissions does not observe a permission that is granted in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void refreshPermission();
      }
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!isGranted) {
    return null;
  }
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onCameraReady={() => onStatusChange('ready')}
      onMountError={() => onStatusChange('unavailable')}
    />
  );
}
