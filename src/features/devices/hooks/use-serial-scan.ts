import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSerialKind, normalizeSerial, type SerialKind } from '@/features/devices/serials';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';

/** The time that a QR code must be out of view before it counts as a new scan. */
const RESCAN_DELAY_MS = 1500;

export type SerialScanOptions = {
  kind: SerialKind;
  isPaused: boolean;
  /** Returns an error message to reject a well-formed serial of the expected `kind`. */
  validateSerial?: (serial: string) => string | undefined;
  onSerial: (serial: string) => void;
};

type SerialScan = { error: string | undefined; handleScan: (text: string) => void };

/** Reduces the camera's repeated scan events to one valid serial or one error per QR code. */
export function useSerialScan({
  kind,
  isPaused,
  validateSerial,
  onSerial,
}: SerialScanOptions): SerialScan {
  const { t } = useTranslation();
  const [error, setError] = useState<string>();
  const lastScanRef = useRef({ text: '', seenAt: 0 });

  function getScanError(serial: string): string | undefined {
    const scannedKind = getSerialKind(serial);
    if (scannedKind === kind) {
      return validateSerial?.(serial);
    }
    return t(`devices.${kind}.${scannedKind === null ? 'notSerial' : 'wrongKind'}`);
  }

  function handleScan(text: string) {
    const scan = { text, seenAt: Date.now() };
    const lastScan = lastScanRef.current;
    if (text === lastScan.text && scan.seenAt - lastScan.seenAt < RESCAN_DELAY_MS) {
      lastScanRef.current = scan;
      return;
    }
    if (isPaused) {
      return;
    }
    lastScanRef.current = scan;

    const serial = normalizeSerial(text);
    const scanError = getScanError(serial);
    setError(scanError);
    if (scanError) {
      playErrorHaptic();
    } else {
      playSuccessHaptic();
      onSerial(serial);
    }
  }

  if (isPaused && error) {
    setError(undefined);
  }
  return { error, handleScan };
}
