import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fillField, pressButton } from '@/lib/input-test-utils';
import { renderApp } from '@/lib/test-utils';
import { buildApiError, buildInvitationPreview } from '@dev/fake-api';

const CODE = 'ABCD-2345-WXYZ';
const LINK = `luxward://join/${CODE}`;
const PREVIEW_TEXT = 'Minh Nguyen invited you to';
const route = { name: 'JoinSite' };
const signedOutOptions = { adapters: { token: null } };
const sessionCases = [
  ['SiteList', {}],
  ['SignIn', signedOutOptions],
];

const getRouteNames = (navigation) => navigation.getRootState().routes.map(({ name }) => name);
const stubPreview = (overrides) => (api) =>
  api.respond('previewInvitation', () => buildInvitationPreview(overrides));

async function submitCode(code = CODE) {
  await fillField('Invite code', code);
  await pressButton('Continue');
}

async function expectSiteOpened(navigation) {
  expect(await screen.findByText('Your doors')).toBeOnTheScreen();
  expect(screen.getByText('You joined Riverside Tower')).toBeOnTheScreen();
  expect(getRouteNames(navigation)).toEqual(['SiteList', 'SiteHome']);
}

it.each([
  ['populated', {}],
  ['empty', { sites: [] }],
])('joins from the %s site list', async (_name, data) => {
  const { navigation } = await renderApp({ data });
  await pressButton(/Join a site/);
  await submitCode();

  await pressButton('Join site');

  await expectSiteOpened(navigation);
});

it('creates an account for a new person', async () => {
  const { api, navigation } = await renderApp({
    ...signedOutOptions,
    prepareApi: stubPreview({ hasAccount: false }),
  });
  await pressButton('Use invite code');
  await submitCode();
  await fillField('Name', 'Kim Lee');
  await fillField('Password', 'correct horse');

  await pressButton('Create account');

  await expectSiteOpened(navigation);
  expect(api.getRequests('signUp')[0].body).toMatchObject({
    inviteCode: CODE,
    displayName: 'Kim Lee',
  });
});

it('switches from the wrong account and signs in with the code', async () => {
  const email = 'kim@example.com';
  const { api, navigation } = await renderApp({
    initialUrl: LINK,
    prepareApi: stubPreview({ email }),
  });
  await screen.findByText(/is for kim@example.com, but you're signed in as alex@example.com/);
  await pressButton('Sign out and continue');
  await fillField('Password', 'correct horse');

  await pressButton('Sign in');

  await expectSiteOpened(navigation);
  expect(api.getRequests('signIn')[0].body).toMatchObject({ inviteCode: CODE, email });
});

it('returns to the invitation after a password reset', async () => {
  const { api, navigation } = await renderApp({ ...signedOutOptions, initialUrl: LINK });
  await screen.findByText(PREVIEW_TEXT);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await fillField('Code', 'WXYZ-2345-ABCD');
  await fillField('New password', 'correct horse');
  await pressButton('Save and sign in');

  await pressButton('Join site');

  await expectSiteOpened(navigation);
  expect(api.getRequests('resetPassword')).toMatchObject([{ body: { email: 'alex@example.com' } }]);
});

it('goes back to Sign in after signing out', async () => {
  const { navigation } = await renderApp({
    initialUrl: LINK,
    prepareApi: stubPreview({ email: 'kim@example.com' }),
  });
  await pressButton('Sign out and continue');

  await pressButton('Back');

  expect(getRouteNames(navigation)).toEqual(['SignIn']);
});

it.each([
  ['invite_expired', /expired/],
  ['invite_used', /already been used/],
  ['invite_cancelled', /cancelled/],
  ['invite_not_found', /typos/],
])('explains %s and keeps the code', async (errorCode, expectedMessage) => {
  const { api } = await renderApp({ route });
  api.fail('previewInvitation', buildApiError(400, errorCode, 'inviteCode'));

  await submitCode();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(CODE)).toBeOnTheScreen();
});

it('rejects an incomplete code without a request', async () => {
  const { api } = await renderApp({ route });

  await submitCode('ABCD');

  expect(await screen.findByText(/12 letters and digits/)).toBeOnTheScreen();
  expect(api.getRequests('previewInvitation')).toEqual([]);
});

it('explains a cancellation that follows the preview', async () => {
  const { api } = await renderApp({ initialUrl: LINK });
  api.fail('acceptInvitation', buildApiError(400, 'invite_cancelled', 'inviteCode'));

  await pressButton('Join site');

  expect(await screen.findByText(/cancelled/)).toBeOnTheScreen();
});

it.each([
  [`https://example.com/join#${CODE}`, PREVIEW_TEXT],
  ['https://example.com/menu', "That QR code isn't a Luxward invitation."],
])('scans %s', async (text, expectedText) => {
  const { adapters } = await renderApp({ route });
  await pressButton('Scan QR code');

  await act(async () => adapters.scanQrCode(text));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('a deep link', () => {
  it.each(sessionCases)('opens above %s on a cold start', async (routeName, options) => {
    const { navigation } = await renderApp({ ...options, initialUrl: LINK });

    expect(await screen.findByText(PREVIEW_TEXT)).toBeOnTheScreen();
    expect(getRouteNames(navigation)).toEqual([routeName, 'JoinSite']);
  });

  it.each(sessionCases)('opens above %s in the running app', async (routeName, options) => {
    const { navigation } = await renderApp({ ...options, initialUrl: null });
    await waitFor(() => expect(navigation.isReady()).toBe(true));
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

    await act(async () => handleUrl({ url: LINK }));

    expect(await screen.findByText(PREVIEW_TEXT)).toBeOnTheScreen();
    expect(getRouteNames(navigation)).toEqual([routeName, 'JoinSite']);
  });

  it('can be replaced by another code', async () => {
    await renderApp({ initialUrl: LINK });

    await pressButton('Use another code');

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('');
  });
});
