import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function toggleCheckbox(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function toggleSwitch(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('switch', { name }));
}

/** Confirms `value` (YYYY-MM-DD or HH:mm) in the picker of the field that has `label`. */
export async function pickDateTime(label: string, value: string): Promise<void> {
  await pressButton(label);
  fireEvent.changeText(screen.getByLabelText(`${label} picker`), value);
}
