import { describeAirconStatus } from '@/features/climate/aircon-status';
import { i18n } from '@/lib/i18n';
import { buildZone } from '@dev/fake-api';

const aircon = { count: 2, onCount: 2, isEco: false, ecoSetpointC: 26 };

it.each([
  ['Cooling · eco 26° when empty', {}],
  ['Cooling · eco 26° when empty', { mode: 'stealth' }],
  ['Heating', { mode: 'manual', airconMode: 'heat' }],
  ['Cooling', { occupancy: 'no_sensor' }],
  ['Cooling · saving while empty', { aircon: { ...aircon, isEco: true } }],
  ['Cooling · 1 of 2 on', { mode: 'manual', aircon: { ...aircon, onCount: 1 } }],
  ['Off', { aircon: { ...aircon, onCount: 0 } }],
])('returns "%s" for %j', (expected, overrides) => {
  const zone = buildZone({ aircon, airconMode: 'cool', occupancy: 'occupied', ...overrides });

  expect(describeAirconStatus(zone, i18n.t)).toBe(expected);
});
