import { act, render, renderHook, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import FlashMessage from 'react-native-flash-message';

import { useSheetStackEntry } from './sheet-stack';
import { showToast, ToastHost } from './toast';

function renderToast() {
  render(<ToastHost />);
  act(() =>
    showToast({
      title: 'Device did not respond',
      message: 'Pendant is still off.',
      tone: 'danger',
    }),
  );
}

it('announces the toast to screen readers', () => {
  renderToast();

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Device did not respond. Pendant is still off.',
    { queue: true },
  );
});

it('shows toasts at the top while a sheet is open', () => {
  renderHook(() => useSheetStackEntry(true));

  renderToast();

  expect(screen.UNSAFE_getByType(FlashMessage).props.position).toHaveProperty('top');
});

it('hides the toast when pressed', async () => {
  renderToast();

  await userEvent.press(screen.getByText('Device did not respond'));

  await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
});
