import { getLitOpacity } from './zone-artwork';

it.each([
  [0, 0],
  [1, 0.325],
  [25, 0.625],
  [100, 1],
])('draws level %d at opacity %d', (level, expectedOpacity) => {
  expect(getLitOpacity(level)).toBeCloseTo(expectedOpacity);
});
