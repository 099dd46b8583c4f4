import { describeCommandFailure } from '@/features/commands/command-failure';
import { buildCommandResult } from '@/features/commands/test-utils';
import { i18n } from '@/lib/i18n';
import { buildCommand } from '@dev/fake-api';

function describeFailure(overrides) {
  return describeCommandFailure(buildCommand({ status: 'expired', ...overrides }), i18n.t);
}

it.each([
  [['A'], 'A is still off.'],
  [['A', 'B'], 'A and B are still off.'],
  [['A', 'B', 'C'], 'A, B and C are still off.'],
  [['A', 'B', 'C', 'D', 'E'], 'A, B, C and 2 more are still off.'],
])('names the unresponsive devices %j', (deviceNames, message) => {
  const results = deviceNames.map((name) => buildCommandResult(name, 'expired'));

  expect(describeFailure({ results })).toEqual({ title: 'Device did not respond', message });
});

it('omits the devices that executed the command', () => {
  const results = [buildCommandResult('Desk', 'done'), buildCommandResult('Window', 'expired')];

  expect(describeFailure({ action: 'dim', results }).message).toBe(
    'Window did not change brightness.',
  );
});

it('says that a mode is set although a device did not respond', () => {
  const results = [buildCommandResult('Window', 'expired')];

  expect(describeFailure({ action: 'mode', results }).message).toBe(
    'The mode is set, but Window did not follow.',
  );
});

it.each([
  ['gateway_offline', 'Gateway is offline'],
  ['device_offline', 'Device is offline'],
  ['device_error', 'Device reported a problem'],
  ['cancelled', 'The change was cancelled'],
])('gives the reason for error %s', (error, title) => {
  expect(describeFailure({ status: 'failed', error })).toEqual({ title });
});

it('keeps markup and placeholders in a device name as text', () => {
  const results = [buildCommandResult('<b>R&D</b> {{count}}', 'expired')];

  expect(describeFailure({ results }).message).toBe('<b>R&D</b> {{count}} is still off.');
});
