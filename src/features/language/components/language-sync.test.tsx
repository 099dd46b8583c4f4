import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { i18n } from '@/lib/i18n';
import {
  getInitialLanguage,
  LANGUAGE_PREFERENCES,
  useLanguagePreference,
} from '@/lib/i18n/language';
import { deviceStorage } from '@/lib/storage';
import { renderApp, renderScreen } from '@/lib/test-utils';
import { formatRelativeDay } from '@/lib/time';
import { buildSite } from '@dev/fake-api';

jest.mock('expo-localization', () => {
  const usePhoneStore = jest.requireActual('zustand').create(() => ({ locales: [] }));
  return {
    getLocales: () => usePhoneStore.getState().locales,
    useLocales: () => usePhoneStore().locales,
    setPhoneLanguages: (codes) =>
      usePhoneStore.setState({ locales: codes.map((languageCode) => ({ languageCode })) }),
  };
});

const { setPhoneLanguages } = jest.requireMock('expo-localization');
const ENGLISH_DATE = 'Monday, 2 Feb';
const VIETNAMESE_DATE = 'Thứ Hai, 2/2';

const MemoizedDate = memo(function MemoizedDate() {
  const { t } = useTranslation();
  return <Text>{formatRelativeDay('2026-02-02', '2026-02-06', t)}</Text>;
});

function LanguagePicker() {
  const [, setPreference] = useLanguagePreference();
  return (
    <>
      <MemoizedDate />
      {LANGUAGE_PREFERENCES.map((preference) => (
        <Text key={preference} onPress={() => setPreference(preference)}>
          {preference}
        </Text>
      ))}
    </>
  );
}

function renderSignedOut() {
  return renderScreen(<LanguagePicker />, { adapters: { token: null } });
}

beforeEach(async () => {
  deviceStorage.clearAll();
  setPhoneLanguages(['en']);
  await i18n.changeLanguage('en');
});

it.each([
  [['vi', 'en'], 'vi'],
  [['fr', 'vi'], 'vi'],
  [['fr', null], 'en'],
])('resolves the phone languages %j to %s', (codes, expected) => {
  setPhoneLanguages(codes);

  expect(getInitialLanguage()).toBe(expected);
});

it("follows a change of the phone's language", async () => {
  await renderSignedOut();
  await screen.findByText(ENGLISH_DATE);

  await act(async () => setPhoneLanguages(['vi']));

  expect(await screen.findByText(VIETNAMESE_DATE)).toBeOnTheScreen();
});

it('re-renders a memoised component in the selected language', async () => {
  await renderSignedOut();

  fireEvent.press(await screen.findByText('vi'));

  expect(await screen.findByText(VIETNAMESE_DATE)).toBeOnTheScreen();
});

it('persists the selected language', async () => {
  await renderSignedOut();

  fireEvent.press(await screen.findByText('vi'));

  expect(getInitialLanguage()).toBe('vi');
});

it('updates User.locale once per language change', async () => {
  const { api } = await renderScreen(<LanguagePicker />);

  fireEvent.press(await screen.findByText('vi'));
  await waitFor(() => expect(api.data.user.locale).toBe('vi'));
  fireEvent.press(screen.getByText('system'));
  await waitFor(() => expect(api.data.user.locale).toBe('en'));

  expect(api.getRequests('updateCurrentUser')).toHaveLength(2);
});

it('translates the tab labels of a mounted navigator', async () => {
  const site = buildSite();
  await renderApp({
    route: { name: 'SiteHome', params: { siteId: site.id } },
    data: { sites: [site] },
  });
  await screen.findByText('Access');

  await act(async () => setPhoneLanguages(['vi']));

  expect(await screen.findByText('Ra vào')).toBeOnTheScreen();
});

it('validates a mounted form in the new language', async () => {
  await renderApp({ adapters: { token: null } });
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'invalid');

  await act(async () => setPhoneLanguages(['vi']));
  fireEvent.press(await screen.findByRole('button', { name: 'Đăng nhập' }));

  expect(
    await screen.findByText(i18n.t('auth.validation.emailInvalid', { lng: 'vi' })),
  ).toBeOnTheScreen();
});
