import { screen } from '@testing-library/react-native';
import { Uniwind } from 'uniwind';

import { listSites } from '@/api/generated/sdk.gen';
import { AppearanceRow } from '@/features/settings/components/appearance-row';
import { LanguageRow } from '@/features/settings/components/language-row';
import { pressButton, selectOption } from '@/lib/input-test-utils';
import { applyStoredAppearance } from '@/lib/preferences';
import { renderScreen } from '@/lib/test-utils';

test('the selected appearance applies immediately and at the next launch', async () => {
  const setTheme = jest.spyOn(Uniwind, 'setTheme').mockImplementation();
  await renderScreen(<AppearanceRow />);

  await pressButton(/Appearance/);
  await selectOption('Dark');
  applyStoredAppearance();

  expect(setTheme.mock.calls).toEqual([['dark'], ['dark']]);
});

test('the selected language applies to the screen and to requests', async () => {
  await renderScreen(<LanguageRow />);

  await pressButton(/Language/);
  await selectOption('Tiếng Việt');

  expect(await screen.findByRole('button', { name: /Ngôn ngữ/ })).toBeOnTheScreen();
  expect((await listSites()).config.headers['Accept-Language']).toBe('vi');
});
