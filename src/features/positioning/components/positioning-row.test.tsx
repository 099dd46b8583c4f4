import { screen, userEvent } from '@testing-library/react-native';

import { PositioningRow } from '@/features/positioning/components/positioning-row';
import { pressButton } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';

it('is off by default and stays on after a restart', async () => {
  await renderScreen(<PositioningRow />);
  await userEvent.press(await screen.findByRole('switch', { checked: false }));
  await screen.unmountAsync();

  await renderScreen(<PositioningRow />);

  expect(await screen.findByRole('switch')).toBeChecked();
});

it('links to the system settings when the permission is refused', async () => {
  const { adapters } = await renderScreen(<PositioningRow />, {
    adapters: { position: { status: 'refused' } },
  });
  await userEvent.press(await screen.findByRole('switch'));

  await pressButton('Open settings');

  expect(adapters.openSystemSettings).toHaveBeenCalled();
});
