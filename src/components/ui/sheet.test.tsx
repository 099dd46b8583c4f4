import '@/lib/i18n';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { pressButton } from '@/lib/input-test-utils';

import { Button } from './button';
import { Sheet } from './sheet';

function RenameSheet({ isDirty }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <BottomSheetModalProvider>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet title="Rename" isOpen={isOpen} isDirty={isDirty} onClose={() => setIsOpen(false)} />
    </BottomSheetModalProvider>
  );
}

async function openSheet({ isDirty = false } = {}) {
  render(<RenameSheet isDirty={isDirty} />);
  await pressButton('Open');
  await screen.findByText('Rename');
}

async function expectRemoved(text) {
  await waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

it('opens again after it was closed', async () => {
  await openSheet();
  await pressButton('Close');
  await expectRemoved('Rename');

  await pressButton('Open');

  expect(await screen.findByText('Rename')).toBeOnTheScreen();
});

it('closes on Android back and consumes the event', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  act(() => expect(handleBackPress()).toBe(true));

  await expectRemoved('Rename');
});

it('stays open when the user keeps editing', async () => {
  await openSheet({ isDirty: true });

  await pressButton('Close');
  await pressButton('Keep editing');

  await expectRemoved('Discard changes?');
  expect(screen.getByText('Rename')).toBeOnTheScreen();
});

it('closes when the user discards the changes', async () => {
  await openSheet({ isDirty: true });

  await pressButton('Close');
  await pressButton('Discard');

  await expectRemoved('Rename');
});
