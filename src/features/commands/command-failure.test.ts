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

it.each([
  ['on', '6 of 8 on. Window and Door are still off.'],
  ['dim', '6 of 8 changed. Window and Door did not change brightness.'],
  ['scene', '6 of 8 responded. Window and Door did not follow the scene.'],
])(
  'counts the devices that executed a partly failed %s and names the others',
  (action, message) => {
    const results = [
      ...Array.from({ length: 6 }, () => buildCommandResult('Desk', 'done')),
      buildCommandResult('Window', 'expired'),
      buildCommandResult('Door', 'failed'),
    ];

    expect(describeFailure({ action, results }).message).toBe(message);
  },
);

it('says that a mode is set although a device did not respond', () => {
  const results = [buildCommandResult('Desk', 'done'), buildCommandResult('Window', 'expired')];

  expect(describeFailure({ action: 'mode', value: { mode: 'stealth' }, results })).toEqual({
    title: 'Mode set to Stealth',
    message: '1 of 2 followed. Device did not respond: Window.',
  });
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
