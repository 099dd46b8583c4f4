import { render, screen, userEvent } from '@testing-library/react-native';

import { SegmentedControl } from './radio-row';

function renderControl() {
  const onChange = jest.fn();
  const options = [
    { value: 'day', label: 'Day' },
    { value: 'week', label: 'Week' },
  ];
  render(<SegmentedControl label="Period" options={options} value="day" onChange={onChange} />);
  return onChange;
}

it('reports the pressed segment', async () => {
  const onChange = renderControl();

  await userEvent.press(screen.getByRole('radio', { name: 'Week' }));

  expect(onChange).toHaveBeenCalledWith('week');
});

it('ignores a press on the selected segment', async () => {
  const onChange = renderControl();

  await userEvent.press(screen.getByRole('radio', { checked: true }));

  expect(onChange).not.toHaveBeenCalled();
});
