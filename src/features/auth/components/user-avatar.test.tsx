import { screen } from '@testing-library/react-native';

import { AccessEventRow } from '@/features/access/components/access-event-row';
import { PersonAvatar } from '@/features/people/components/person-avatar';
import { renderScreen } from '@/lib/test-utils';
import { buildAccessEvent, buildMembership } from '@dev/fake-api';

jest.useFakeTimers();

const photoPath = '/users/user-1/photo';

it.each([
  { name: 'People', element: <PersonAvatar person={buildMembership({ photoPath })} /> },
  { name: 'the access log', element: <AccessEventRow event={buildAccessEvent({ photoPath })} /> },
])('shows the photo in $name', async ({ element }) => {
  await renderScreen(element);

  const photo = await screen.findByTestId('avatar-photo', { includeHiddenElements: true });
  expect(photo.props.source).toMatchObject([{ uri: `https://api.example.com${photoPath}` }]);
});
