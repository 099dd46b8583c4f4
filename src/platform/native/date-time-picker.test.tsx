import '@/lib/i18n';

import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '@/lib/input-test-utils';

import { DateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker(mode, value) {
  const props = { onChange: jest.fn(), onClose: jest.fn() };
  render(<DateTimePicker isOpen label="From" mode={mode} value={value} {...props} />);
  return props;
}

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('opens the dialog on the value, in UTC', () => {
    renderPicker('time', '02:30');

    expect(getDialogOptions()).toMatchObject({
      mode: 'time',
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T02:30:00Z'),
    });
  });

  it('reports the confirmed time and closes', () => {
    const { onChange, onClose } = renderPicker('time', '02:30');

    getDialogOptions().onValueChange({}, new Date('2000-01-01T21:05:00Z'));

    expect(onChange).toHaveBeenCalledWith('21:05');
    expect(onClose).toHaveBeenCalled();
  });

  it('dismisses the dialog on unmount', () => {
    renderPicker('date', '2027-03-01');

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  const selectDate = (timestamp) =>
    fireEvent(
      screen.UNSAFE_getByType(NativeDateTimePicker),
      'valueChange',
      {},
      new Date(timestamp),
    );

  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('uses a locale with a 24-hour clock in English', () => {
    renderPicker('time', '18:00');

    expect(screen.UNSAFE_getByType(NativeDateTimePicker).props.locale).toBe('en-GB');
  });

  it('reports the selected date on Done', async () => {
    const { onChange } = renderPicker('date', '2027-03-01');

    selectDate('2027-03-31T12:00:00Z');
    await pressButton('Done');

    expect(onChange.mock.calls).toEqual([['2027-03-31']]);
  });

  it('reports the initial date on Done without a selection', async () => {
    const { onChange } = renderPicker('date', '2027-03-01');

    await pressButton('Done');

    expect(onChange).toHaveBeenCalledWith('2027-03-01');
  });

  it('discards the selection on Close', async () => {
    const { onChange } = renderPicker('date', '2027-03-01');

    selectDate('2027-03-31T12:00:00Z');
    await pressButton('Close');

    expect(onChange).not.toHaveBeenCalled();
  });
});
