import { buildDevice } from '@dev/fake-api';

import { getTileTarget } from './device-types';

test.each([
  ['light', 'online', 'controls'],
  ['light', 'pending', 'details'],
  ['camera', 'online', 'liveView'],
  ['meter', 'offline', 'details'],
])('the tile of a %s that is %s opens %s', (type, state, expectedTarget) => {
  expect(getTileTarget(buildDevice({ type, state }))).toBe(expectedTarget);
});
