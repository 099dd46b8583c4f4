import { screen } from '@testing-library/react-native';

import { pressButton } from '@/lib/input-test-utils';
import { renderApp, renderScreen } from '@/lib/test-utils';
import { buildGrant, buildGroup, buildMembership, SITE_ID } from '@dev/fake-api';

import { GrantList } from './grant-list';

jest.useFakeTimers({ now: Date.parse('2027-03-02T14:00:00+07:00') });

function renderList(grants) {
  return renderScreen(
    <GrantList
      siteId={SITE_ID}
      holder={{ membershipId: 'rosa' }}
      holderName="Rosa"
      grants={grants}
    />,
  );
}

it('marks an expired grant', async () => {
  await renderList([buildGrant({ validUntil: '2027-01-31' })]);

  expect(await screen.findByText('Mon–Fri 08:00 – 18:00 · until 31 Jan')).toBeOnTheScreen();
  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

it('opens each grant with its own terms', async () => {
  await renderList([buildGrant(), buildGrant({ doorName: 'Store room', from: '09:30' })]);
  await pressButton(/Main entrance/);
  await pressButton('Close');

  await pressButton(/Store room/);

  expect(screen.getByRole('button', { name: 'From' })).toHaveAccessibilityValue({ text: '09:30' });
});

it('opens the group of an inherited grant', async () => {
  const group = buildGroup();
  const person = buildMembership({
    grants: [buildGrant({ groupId: group.id, groupName: group.name })],
  });
  const { navigation } = await renderApp({
    route: { name: 'Person', params: { siteId: SITE_ID, membershipId: person.id } },
    data: { groups: [group], memberships: [person] },
  });

  await pressButton(/Through Cleaners/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Group',
    params: { groupId: group.id },
  });
});
