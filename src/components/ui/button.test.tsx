import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './button';

it.each([
  ['enabled', {}, 1],
  ['disabled', { isDisabled: true }, 0],
  ['loading', { isLoading: true }, 0],
])('handles a press while %s', async (_state, props, expectedCallCount) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

it('reports that it is busy while loading', () => {
  render(<Button label="Save" isLoading />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
