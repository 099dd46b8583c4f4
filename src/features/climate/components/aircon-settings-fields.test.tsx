import { fireEvent, screen } from '@testing-library/react-native';

import { AirconSettingsFields } from '@/features/climate/components/aircon-settings-fields';
import { renderScreen } from '@/lib/test-utils';

const settings = { setpointC: 24, airconMode: 'cool', fanMode: 'auto' };

it.each([
  ['button', 'Decrease Temperature', { setpointC: 23 }],
  ['radio', 'Dry', { airconMode: 'dry' }],
  ['radio', 'Low', { fanMode: 'low' }],
])('reports all settings when the %s "%s" is pressed', async (role, name, changes) => {
  const onChange = jest.fn();
  await renderScreen(<AirconSettingsFields value={settings} onChange={onChange} />);

  fireEvent.press(screen.getByRole(role, { name }));

  expect(onChange).toHaveBeenCalledWith({ ...settings, ...changes });
});
