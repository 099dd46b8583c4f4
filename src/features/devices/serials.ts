export type SerialKind = 'device' | 'gateway';

const DEVICE_SERIAL_PATTERN = /^[A-Z0-9]{4,64}$/;
const GATEWAY_SERIAL_PATTERN = /^GW[A-Z2-7]{20}$/;
// Whitespace, colons, the minus sign, dash punctuation and invisible format characters.
const SEPARATOR_PATTERN = /[\s:\u2212\p{Pd}\p{Cf}]/gu;

/** Returns `text` in the form that the server stores: upper case, without separators or `0x`. */
export function normalizeSerial(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATOR_PATTERN, '')
    .replace(/^(0X)+/, '');
}

/** Returns the kind of hardware that the normalized `serial` identifies, or null if invalid. */
export function getSerialKind(serial: string): SerialKind | null {
  if (GATEWAY_SERIAL_PATTERN.test(serial)) {
    return 'gateway';
  }
  return DEVICE_SERIAL_PATTERN.test(serial) ? 'device' : null;
}
