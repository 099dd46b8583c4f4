import { mergeSegments, subtractSegments } from './day-segments';

const buildSegments = (...ranges) =>
  ranges.map(([startMinute, endMinute]) => ({ startMinute, endMinute }));

it.each([
  [[12, 15], buildSegments([10, 12], [15, 20])],
  [[0, 15], buildSegments([15, 20])],
  [[25, 30], buildSegments([10, 20])],
  [[15, 15], buildSegments([10, 20])],
  [[0, 30], []],
])('subtracts %j from [10,20]', (excluded, expected) => {
  expect(subtractSegments(buildSegments([10, 20]), buildSegments(excluded))).toEqual(expected);
});

it('merges segments up to maxGapMinutes apart', () => {
  expect(mergeSegments(buildSegments([0, 5], [7, 9], [12, 14]), 2)).toEqual(
    buildSegments([0, 9], [12, 14]),
  );
});
