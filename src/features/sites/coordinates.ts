import type { Site } from '@/api/generated';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const FRACTIONAL_NUMBER = String.raw`[+\-\u2212\u2013]?\d+[.,]\d+`;
const PAIR_PATTERN = new RegExp(
  String.raw`^\(?(${FRACTIONAL_NUMBER})°?[,;\s]+(${FRACTIONAL_NUMBER})°?\)?$`,
);
// Five decimal places resolve about one metre.
const FRACTION_DIGITS = 5;

/** Parses decimal degrees with a decimal point or comma. Returns NaN for any other `text`. */
export function parseCoordinate(text: string): number {
  const decimal = text
    .trim()
    .replace(/^[\u2212\u2013]/, '-')
    .replace(/°$/, '')
    .replace(',', '.');
  return DECIMAL_PATTERN.test(decimal) ? Number(decimal) : NaN;
}

/**
 * Splits a "lat, lng" pair as map apps copy it. Both numbers need a fraction,
 * because "1,28" is one number with a decimal comma.
 */
export function splitCoordinatePair(text: string): { lat: string; lng: string } | null {
  const [, lat, lng] = PAIR_PATTERN.exec(text.trim()) ?? [];
  return lat && lng ? { lat, lng } : null;
}

export function formatCoordinate(degrees: number): string {
  return String(Number(degrees.toFixed(FRACTION_DIGITS)));
}

/** Returns "lat, lng", or null for a site without a position. */
export function formatPosition({ lat, lng }: Pick<Site, 'lat' | 'lng'>): string | null {
  return lat === null || lng === null ? null : `${formatCoordinate(lat)}, ${formatCoordinate(lng)}`;
}
