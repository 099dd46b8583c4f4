import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildCommandResult,
  emitCommandUpdate,
  waitForCommand,
} from '@/features/commands/test-utils';
import { ModeSelector } from '@/features/zones/components/mode-selector';
import { useZone } from '@/features/zones/hooks/use-zones';
import { buildLitZone, emitZoneUpdate } from '@/features/zones/test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildApiError, SITE_ID } from '@dev/fake-api';

const zone = buildLitZone();

function LiveModeSelector() {
  const { data } = useZone(SITE_ID, zone.id);
  return data && <ModeSelector zone={data} />;
}

async function selectMode(name, prepareApi?) {
  const app = await renderScreen(<LiveModeSelector />, { data: { zones: [zone] }, prepareApi });
  fireEvent.press(await screen.findByRole('radio', { name, disabled: false }));
  return app;
}

it.each([
  ['Auto', 'auto', 'Lights on with motion, off when empty'],
  ['Manual', 'manual', 'Everything stays as you set it'],
  ['Stealth', 'stealth', 'Full light with motion, 30% when empty'],
  ['Anti-theft', 'antitheft', 'Motion lights the zone and alerts managers'],
  ['Off', 'off', 'Lights and air-con stay off'],
])('sends and explains %s', async (name, mode, explanation) => {
  const { api } = await selectMode(name);

  expect(await waitForCommand(api)).toMatchObject({ action: 'mode', value: { mode } });
  expect(await screen.findByText(explanation)).toBeOnTheScreen();
});

it('is busy until the zone has the mode, without waiting for the devices', async () => {
  const { socket } = await selectMode('Stealth');
  expect(await screen.findByRole('radio', { name: 'Stealth', busy: true })).toBeChecked();

  await emitZoneUpdate(socket, zone, { mode: 'stealth' });

  expect(await screen.findByRole('radio', { name: 'Stealth', disabled: false })).toBeChecked();
});

it('keeps an applied mode when a light does not respond', async () => {
  const app = await selectMode('Stealth');

  await emitZoneUpdate(app.socket, zone, { mode: 'stealth' });
  await emitCommandUpdate(app, {
    status: 'expired',
    results: [buildCommandResult('Window row', 'expired')],
  });

  expect(await screen.findByText('Mode set to Stealth')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Stealth' })).toBeChecked();
});

it("follows another phone's mode change while its own command is pending", async () => {
  const { socket } = await selectMode('Stealth');
  await screen.findByRole('radio', { busy: true });
  await emitZoneUpdate(socket, zone, { mode: 'stealth' });
  await screen.findByRole('radio', { name: 'Stealth', busy: false });

  await emitZoneUpdate(socket, zone, { mode: 'auto' });

  expect(await screen.findByRole('radio', { name: 'Auto', checked: true })).toBeEnabled();
});

it('rolls back a mode that the server refuses', async () => {
  await selectMode('Off', (api) =>
    api.fail('createCommand', buildApiError(403, 'manager_required')),
  );
  await screen.findByText("That didn't work");

  expect(await screen.findByRole('radio', { name: 'Auto', checked: true })).toBeEnabled();
});
