import { render, screen, userEvent } from '@testing-library/react-native';

import { Switch } from './switch';

it.each([true, false])('reports the opposite of isOn=%s when pressed', async (isOn) => {
  const onChange = jest.fn();
  render(<Switch label="Enabled" isOn={isOn} onChange={onChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Enabled', checked: isOn }));

  expect(onChange).toHaveBeenCalledWith(!isOn);
});
