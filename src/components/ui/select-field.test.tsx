import '@/lib/i18n';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { render, screen, userEvent } from '@testing-library/react-native';

import { SelectField } from './select-field';

const OPTIONS = [
  { value: 'Asia/Singapore', label: 'Singapore' },
  { value: 'Europe/London', label: 'London' },
];

async function openOptions(props) {
  render(<SelectField label="Timezone" options={OPTIONS} value="Asia/Singapore" {...props} />, {
    wrapper: BottomSheetModalProvider,
  });
  await userEvent.press(screen.getByRole('button', { name: 'Timezone' }));
}

it('marks the current option', async () => {
  await openOptions();

  expect(await screen.findByRole('radio', { name: 'Singapore' })).toBeChecked();
});

it('reports the selected option', async () => {
  const onChange = jest.fn();
  await openOptions({ onChange });

  await userEvent.press(await screen.findByRole('radio', { name: 'London' }));

  expect(onChange).toHaveBeenCalledWith('Europe/London');
});

it('explains a search without matches', async () => {
  await openOptions({ searchPlaceholder: 'Search' });

  await userEvent.type(await screen.findByPlaceholderText('Search'), 'Oz');

  expect(screen.getByText(/Nothing matches “Oz”/)).toBeOnTheScreen();
});
