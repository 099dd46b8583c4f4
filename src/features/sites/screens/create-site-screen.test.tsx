import { screen, userEvent } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';

import { fillField, pressButton, selectOption } from '@/lib/input-test-utils';
import { renderApp } from '@/lib/test-utils';
import { buildApiError, buildTimezone } from '@dev/fake-api';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: jest.fn(),
}));

const timezones = [
  buildTimezone({ aliases: ['Asia/Saigon'] }),
  buildTimezone({ name: 'Asia/Kolkata', city: 'Kolkata', country: 'India', utcOffsetMinutes: 330 }),
  buildTimezone({
    name: 'America/Sao_Paulo',
    city: 'Sao Paulo',
    country: 'Brazil',
    utcOffsetMinutes: -180,
  }),
];

async function renderForm(adapters) {
  const app = await renderApp({
    route: { name: 'CreateSite' },
    data: { sites: [], timezones },
    adapters,
  });
  await fillField('Name', ' Shop A ');
  return app;
}

async function submitForm(api) {
  await pressButton('Create site');
  await screen.findByRole('heading', { name: 'Zones' });
  return api.getRequests('createSite').at(-1).body;
}

beforeEach(() => useCalendars.mockReturnValue([{ timeZone: 'Asia/Ho_Chi_Minh' }]));

describe('submitting', () => {
  it("sends the name, the type and the phone's timezone", async () => {
    const { api } = await renderForm();

    await selectOption('Condo');

    expect(await submitForm(api)).toEqual({
      name: 'Shop A',
      type: 'condo_common',
      timezone: 'Asia/Ho_Chi_Minh',
    });
  });

  it('opens the new site above the Site list', async () => {
    const { api, navigation } = await renderForm();

    await submitForm(api);

    expect(navigation.getRootState().routes).toMatchObject([
      { name: 'SiteList' },
      { name: 'SiteHome', params: { siteId: api.data.sites[0].id } },
    ]);
  });

  it.each([
    ['Name', '  ', 'Enter a name.'],
    ['Name', 'x'.repeat(61), 'Use at most 60 characters.'],
    ['Latitude', '90.1', 'Enter a number from -90 to 90.'],
    ['Longitude', 'east', 'Enter a number from -180 to 180.'],
    ['Latitude', '0', 'Enter both latitude and longitude, or neither.'],
  ])('rejects %s %j', async (label, text, expectedError) => {
    const { api } = await renderForm();
    await fillField(label, text);

    await pressButton('Create site');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(api.getRequests('createSite')).toEqual([]);
  });

  it('points to an invalid field from beside the button until it is corrected', async () => {
    await renderForm();
    await fillField('Name', '');
    await pressButton('Create site');
    await screen.findByText('Check the marked fields.');

    await fillField('Name', 'Shop A');

    expect(screen.queryByText('Check the marked fields.')).toBeNull();
  });

  it('keeps the input for another attempt after a server error', async () => {
    const { api } = await renderForm();
    api.fail('createSite', buildApiError(500, 'error'));
    await pressButton('Create site');
    await screen.findByText(/The server has a problem/);

    api.restore('createSite');

    expect(await submitForm(api)).toMatchObject({ name: 'Shop A' });
  });

  it('is disabled offline', async () => {
    const { socket } = await renderForm();

    await socket.disconnect();

    expect(screen.getByRole('button', { name: 'Create site' })).toBeDisabled();
  });
});

describe('timezone', () => {
  it('resolves a legacy alias that the phone reports', async () => {
    useCalendars.mockReturnValue([{ timeZone: 'Asia/Saigon' }]);

    await renderForm();

    expect(screen.getByText('Ho Chi Minh (GMT+7)')).toBeOnTheScreen();
  });

  it('must be chosen when the phone reports none', async () => {
    useCalendars.mockReturnValue([{ timeZone: null }]);
    await renderForm();

    await pressButton('Create site');

    expect(await screen.findByText('Choose a timezone from the list.')).toBeOnTheScreen();
  });

  it('is listed first once selected', async () => {
    useCalendars.mockReturnValue([{ timeZone: 'Asia/Kolkata' }]);
    await renderForm();

    await pressButton('Timezone');

    expect(screen.getAllByRole('radio', { name: /GMT/ })[0]).toHaveTextContent(/Kolkata/);
  });

  it.each([
    ['são paulo', 'Sao Paulo (GMT-3)'],
    ['Hà Nội', 'Ho Chi Minh (GMT+7)'],
    ['INDIA', 'Kolkata (GMT+5:30)'],
  ])('is found by searching %j', async (query, expectedLabel) => {
    await renderForm();
    await pressButton('Timezone');

    await userEvent.paste(screen.getByPlaceholderText('Search by city or country'), query);
    await selectOption(/GMT/);

    expect(screen.getByRole('button', { name: 'Timezone' })).toHaveAccessibilityValue({
      text: expectedLabel,
    });
  });
});

describe('position', () => {
  it('accepts decimal commas', async () => {
    const { api } = await renderForm();

    await fillField('Latitude', '-33,86');
    await fillField('Longitude', '151,2');

    expect(await submitForm(api)).toMatchObject({ lat: -33.86, lng: 151.2 });
  });

  it.each(['Latitude', 'Longitude'])('splits a pair pasted into %s', async (label) => {
    const { api } = await renderForm();

    await fillField(label, '1.2839, 103.8515');

    expect(await submitForm(api)).toMatchObject({ lat: 1.2839, lng: 103.8515 });
  });

  it('does not split a pair while it is typed', async () => {
    await renderForm();

    await userEvent.type(screen.getByLabelText('Latitude'), '1.2, 3.45');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('1.2, 3.45');
  });

  it("is filled from the phone's location", async () => {
    const position = { status: 'located', lat: 1.28390041, lng: 103.8515, accuracyMeters: 8 };
    const { api } = await renderForm({ position });

    await pressButton('Use my location');

    expect(await submitForm(api)).toMatchObject({ lat: 1.2839, lng: 103.8515 });
  });

  it.each([
    ['refused', /Location access is off/],
    ['unavailable', /Couldn't find your location/],
  ])('is omitted when location is %s', async (status, expectedMessage) => {
    const { api } = await renderForm({ position: { status } });

    await pressButton('Use my location');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await submitForm(api)).not.toHaveProperty('lat');
  });
});

test.each([
  ['Keep editing', 'CreateSite'],
  ['Discard', 'SiteList'],
])('going back with changes, then "%s", ends on %s', async (choice, expectedRoute) => {
  const { navigation } = await renderForm();
  await pressButton('Back');

  await pressButton(choice);

  expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
});
