import type { DaySegment } from '@/api/generated';

/** Returns the parts of `segments` that none of `excludedSegments` covers. */
export function subtractSegments(
  segments: readonly DaySegment[],
  excludedSegments: readonly DaySegment[],
): DaySegment[] {
  return excludedSegments.filter(hasDuration).reduce(
    (remainder, excluded) =>
      remainder
        .flatMap(({ startMinute, endMinute }) => [
          { startMinute, endMinute: Math.min(endMinute, excluded.startMinute) },
          { startMinute: Math.max(startMinute, excluded.endMinute), endMinute },
        ])
        .filter(hasDuration),
    segments.filter(hasDuration),
  );
}

/** Merges the sorted `segments` that are at most `maxGapMinutes` apart. */
export function mergeSegments(
  segments: readonly DaySegment[],
  maxGapMinutes: number,
): DaySegment[] {
  const merged: DaySegment[] = [];
  for (const segment of segments) {
    const previous = merged.at(-1);
    if (previous && segment.startMinute - previous.endMinute <= maxGapMinutes) {
      previous.endMinute = Math.max(previous.endMinute, segment.endMinute);
    } else {
      merged.push({ ...segment });
    }
  }
  return merged;
}

function hasDuration({ startMinute, endMinute }: DaySegment): boolean {
  return endMinute > startMinute;
}
