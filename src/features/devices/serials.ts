export type SerialKind = 'device' | 'gateway';

// `HUEZ` starts a Hue install code that ends before its address, and is followed by the secret key.
const DEVICE_SERIAL_PATTERN = /^(?!HUEZ)[A-Z0-9]{4,64}$/;
const GATEWAY_SERIAL_PATTERN = /^GW[A-Z2-7]{20}$/;
// Whitespace, colons, the minus sign, dash punctuation and invisible format characters.
const SEPARATOR_PATTERN = /[\s:\u2212\p{Pd}\p{Cf}]/gu;

// Zigbee install-code formats. Each captures the IEEE address and never the secret key.
const INSTALL_CODE_PATTERNS = [
  /(?:Z|\$A):([0-9A-F]{16})\$I:/,
  /^\|?([0-9A-F]{16})\|[0-9A-F•\s]+\|?$/,
  /^HUE:Z:[0-9A-F•\s]+M:([0-9A-F]{16})/,
  /^[0-9A-Z]{40}([0-9A-F]{16})[0-9A-Z]{3}(?:[0-9A-F•]{32}|[0-9A-F•]{36})$/,
];
// The same formats, complete or partly typed. Each captures the text before the key, then the key.
const INSTALL_KEY_PATTERNS = [
  /(\$I:|^\s*HUE:?Z:?|^\s*\|?[0-9A-F]{16}\|)([0-9A-F•\s]+)/i,
  // A shorter key could be the end of a 64-character serial.
  /^(\s*[0-9A-Z]{40}[0-9A-F]{16}[0-9A-Z]{3})([0-9A-F•]{6,})/i,
];
export const KEY_MASK_CHARACTER = '•';

/** Returns the IEEE address in `text`, or undefined if `text` is not an install code. */
function parseInstallCode(text: string): string | undefined {
  const code = text.toUpperCase().trim();
  return INSTALL_CODE_PATTERNS.map((pattern) => pattern.exec(code)?.[1]).find(Boolean);
}

/**
 * Masks the secret key of an install code in `text`. Removing it instead would append the rest of a
 * key that is being typed to the address.
 */
export function maskInstallKey(text: string): string {
  const maskKey = (_match: string, prefix: string, key: string) =>
    prefix + key.replace(/\S/g, KEY_MASK_CHARACTER);
  return INSTALL_KEY_PATTERNS.reduce((result, pattern) => result.replace(pattern, maskKey), text);
}

/** Returns the serial in `text` as the server stores it: upper case, without separators or `0x`. */
export function normalizeSerial(text: string): string {
  return (parseInstallCode(text) ?? text)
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
