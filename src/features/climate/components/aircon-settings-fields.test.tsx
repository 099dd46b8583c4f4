import { fireEvent, screen } from '@testing-library/react-native';

import { AirconSettingsFields } from '@/features/climate/components/aircon-settings-fields';
import { renderScreen } from '@/lib/test-utils';

const settings = { setpointC: 24, airconMode: 'cool', fanMode: 'auto' };
const limits = { minCoolingSetpointC: 16, maxHeatingSetpointC: 22 };

it.each([
  ['button', 'Decrease Temperature', { setpointC: 23 }],
  ['radio', 'Dry', { airconMode: 'dry' }],
  ['radio', 'Heat', { airconMode: 'heat', setpointC: 22 }],
  ['radio', 'Low', { fanMode: 'low' }],
])('reports all settings when the %s "%s" is pressed', async (role, name, changes) => {
  const onChange = jest.fn();
  await renderScreen(<AirconSettingsFields value={settings} limits={limits} onChange={onChange} />);

  fireEvent.press(screen.getByRole(role, { name }));

  expect(onChange).toHaveBeenCalledWith({ ...settings, ...changes });
});
