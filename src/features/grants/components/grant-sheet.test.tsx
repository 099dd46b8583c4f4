import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  pickDateTime,
  pressButton,
  selectOption,
  toggleCheckbox,
  toggleSwitch,
} from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { ALWAYS_WINDOW } from '@/lib/time-window';
import { buildApiError, buildDoor, SITE_ID } from '@dev/fake-api';

import { GrantSheet } from './grant-sheet';

// Tuesday at the site, and still Monday in UTC.
jest.useFakeTimers();
beforeEach(() => jest.setSystemTime(Date.parse('2027-03-02T06:10:00+07:00')));

const ENTRANCE = buildDoor({ name: 'Main entrance' });
const DOORS = [ENTRANCE, buildDoor({ name: 'Store room' }), buildDoor({ name: 'Loading bay' })];
const SUBMIT_LABEL = /give access/i;

async function renderSheet(doors = [ENTRANCE]) {
  const onClose = jest.fn();
  const result = await renderScreen(
    <GrantSheet
      siteId={SITE_ID}
      holder={{ membershipId: 'rosa' }}
      holderName="Rosa"
      isOpen
      onClose={onClose}
    />,
    { data: { doors } },
  );
  await screen.findByText('Rosa · Ho Chi Minh time');

  async function submitForm() {
    await pressButton(SUBMIT_LABEL);
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    return result.api.getRequests('createDoorGrants').at(-1).body;
  }
  return { ...result, submitForm };
}

it('creates grants for the selected doors, and counts them on the button', async () => {
  const { submitForm } = await renderSheet(DOORS);

  await toggleCheckbox('Main entrance');
  await toggleCheckbox('Loading bay');

  expect(screen.getByText('Give access to 2 doors')).toBeOnTheScreen();
  expect(await submitForm()).toEqual({
    ...ALWAYS_WINDOW,
    membershipId: 'rosa',
    deviceIds: [DOORS[0].id, DOORS[2].id],
    disarmZoneIds: [],
    validFrom: null,
    validUntil: null,
    validOnClosedDays: true,
  });
});

it('excludes closed days from a grant', async () => {
  const { submitForm } = await renderSheet();

  await toggleSwitch('Also on closed days');

  expect(await submitForm()).toMatchObject({ validOnClosedDays: false });
});

it('requires a door', async () => {
  await renderSheet(DOORS);

  await pressButton(SUBMIT_LABEL);

  expect(await screen.findByText('Choose at least one door.')).toBeOnTheScreen();
});

it('offers to add a door to a site without doors', async () => {
  await renderSheet([]);

  expect(await screen.findByRole('button', { name: 'Add a door' })).toBeOnTheScreen();
  expect(screen.queryByText(SUBMIT_LABEL)).toBeNull();
});

it('disables submission while offline', async () => {
  const { phone } = await renderSheet();
  await screen.findByText(SUBMIT_LABEL);

  await phone.setHasNetwork(false);

  expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeDisabled();
});

describe('presets', () => {
  it("limits One day to the site's date, from the site's current time", async () => {
    const { submitForm } = await renderSheet();

    await selectOption('One day');
    await pickDateTime('Until', '17:00');

    expect(await submitForm()).toMatchObject({
      days: [2],
      from: '06:10',
      to: '17:00',
      endsNextDay: false,
      validFrom: '2027-03-02',
      validUntil: '2027-03-02',
    });
  });

  it('rejects a One day window that has already ended', async () => {
    await renderSheet();
    await selectOption('One day');
    await pickDateTime('From', '01:00');
    await pickDateTime('Until', '05:00');

    await pressButton(SUBMIT_LABEL);

    expect(await screen.findByText(/This time has already passed/)).toBeOnTheScreen();
  });

  it('clears the dates of One day when Weekdays is selected', async () => {
    const { submitForm } = await renderSheet();

    await selectOption('One day');
    await selectOption('Weekdays');

    expect(await submitForm()).toMatchObject({
      days: [1, 2, 3, 4, 5],
      from: '08:00',
      to: '18:00',
      validFrom: null,
      validUntil: null,
    });
  });

  it('moves One day to another date and its weekday', async () => {
    const { submitForm } = await renderSheet();
    await selectOption('One day');

    await pickDateTime('Date', '2027-03-05');

    expect(await submitForm()).toMatchObject({
      days: [5],
      validFrom: '2027-03-05',
      validUntil: '2027-03-05',
    });
  });

  it('includes the added days when One day is extended under Custom', async () => {
    const { submitForm } = await renderSheet();
    await selectOption('One day');

    await selectOption('Custom');
    await pickDateTime('Valid until', '2027-03-04');

    expect(await submitForm()).toMatchObject({
      days: ALWAYS_WINDOW.days,
      validFrom: '2027-03-02',
      validUntil: '2027-03-04',
    });
  });

  it('changes from Weekdays to Custom when a day is toggled', async () => {
    await renderSheet();
    await selectOption('Weekdays');

    await toggleCheckbox('Saturday');

    expect(screen.getByRole('radio', { name: 'Custom' })).toBeChecked();
  });
});

describe('an end before the start', () => {
  async function submitOvernightWindow() {
    const result = await renderSheet();
    await selectOption('Weekdays');
    await pickDateTime('From', '21:00');
    await pickDateTime('Until', '02:00');
    await pressButton(SUBMIT_LABEL);
    await screen.findByText(/turn on “Ends next day”/);
    return result;
  }

  it('is accepted after "Ends next day" is turned on', async () => {
    const { submitForm } = await submitOvernightWindow();

    await userEvent.press(screen.getByRole('switch', { name: 'Ends next day' }));

    expect(await submitForm()).toMatchObject({ from: '21:00', to: '02:00', endsNextDay: true });
  });

  it('does not block a preset that hides the time fields', async () => {
    const { submitForm } = await submitOvernightWindow();

    await selectOption('Always');

    expect(await submitForm()).toMatchObject(ALWAYS_WINDOW);
  });
});

it('clears a validity date', async () => {
  const { submitForm } = await renderSheet();
  await pickDateTime('Valid from', '2027-03-08');
  await pickDateTime('Valid until', '2027-03-31');

  await pressButton('Clear “Valid from”');

  expect(await submitForm()).toMatchObject({ validFrom: null, validUntil: '2027-03-31' });
});

it.each([
  ['validUntil', 'last_day_before_first', "The last day can't be before the first."],
  ['days', 'no_valid_day', 'None of the chosen days falls between these dates.'],
])(
  'shows a server error on %s until another field changes',
  async (fieldName, code, expectedMessage) => {
    const { api, submitForm } = await renderSheet();
    api.fail('createDoorGrants', buildApiError(400, code, fieldName));
    await selectOption('Weekdays');
    await pressButton(SUBMIT_LABEL);
    await screen.findByText(expectedMessage);
    api.restore('createDoorGrants');

    await pickDateTime('Valid from', '2027-03-08');

    expect(screen.queryByText(expectedMessage)).toBeNull();
    expect(await submitForm()).toMatchObject({ validFrom: '2027-03-08' });
  },
);
