import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, toggleCheckbox } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildGrant, buildZone, SITE_ID } from '@dev/fake-api';

import { GrantList } from './grant-list';

jest.useFakeTimers();

const ZONES = ['Lobby', 'Store room'].map((name) => buildZone({ name }));

function renderGrant() {
  const grants = [buildGrant({ disarmZoneIds: [ZONES[0].id, 'deleted-zone'] })];
  return renderScreen(
    <GrantList
      siteId={SITE_ID}
      holder={{ membershipId: 'rosa' }}
      holderName="Rosa"
      grants={grants}
    />,
    { data: { zones: ZONES, grants } },
  );
}

it('counts only existing zones on the grant row', async () => {
  await renderGrant();

  expect(await screen.findByText(/Turns off Anti-theft in 1 zone$/)).toBeOnTheScreen();
});

it('saves the selected zones without the deleted one', async () => {
  const { api } = await renderGrant();

  await pressButton(/Main entrance/);
  await pressButton(/So that coming in raises no alert/);
  await toggleCheckbox('Store room');
  await pressButton('Done');
  await pressButton('Save');

  await waitFor(() => expect(api.data.grants[0].disarmZoneIds).toEqual(ZONES.map(({ id }) => id)));
});
