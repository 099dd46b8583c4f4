import { screen } from '@testing-library/react-native';

import { useCurrentUser } from '@/features/auth/hooks/use-current-user';
import { pressButton } from '@/lib/input-test-utils';
import { renderScreen } from '@/lib/test-utils';
import { buildApiError, buildUser, SESSION_TOKEN } from '@dev/fake-api';

import { PhotoButton } from './photo-button';

jest.useFakeTimers();

const photo = { uri: 'file:///cache/cropped.jpg', name: 'photo', type: 'image/jpeg' };

const queryPhoto = () => screen.queryByTestId('avatar-photo', { includeHiddenElements: true });

function CurrentUserPhoto() {
  const { data: user } = useCurrentUser();
  return user ? <PhotoButton user={user} /> : null;
}

async function addPhoto(options) {
  const app = await renderScreen(<CurrentUserPhoto />, options);
  await pressButton('Add photo');
  return app;
}

it('uploads the photo as a file part', async () => {
  const { api } = await addPhoto({ adapters: { photo } });
  await screen.findByLabelText('Change photo');

  const [{ body }] = api.getRequests('uploadPhoto');
  expect(body.getParts()).toMatchObject([{ fieldName: 'photo', ...photo }]);
});

it('loads the uploaded photo with the session token', async () => {
  await addPhoto({ adapters: { photo } });
  await screen.findByLabelText('Change photo');

  expect(queryPhoto().props.source).toMatchObject([
    {
      uri: 'https://api.example.com/users/user-0/photo',
      headers: { Authorization: `Bearer ${SESSION_TOKEN}` },
    },
  ]);
});

it('uploads nothing when the picker is cancelled', async () => {
  const { api, adapters } = await addPhoto();
  await screen.findByRole('button', { name: 'Add photo', busy: false });

  expect(adapters.pickPhoto).toHaveBeenCalled();
  expect(api.getRequests('uploadPhoto')).toEqual([]);
});

it('explains a rejected photo', async () => {
  const error = buildApiError(400, 'invalid_image', 'photo');

  await addPhoto({ adapters: { photo }, prepareApi: (api) => api.fail('uploadPhoto', error) });

  expect(await screen.findByText(/Choose a JPEG/)).toBeOnTheScreen();
});

it('removes the photo', async () => {
  await renderScreen(<CurrentUserPhoto />, { data: { user: buildUser({ photoPath: '/photo' }) } });

  await pressButton('Change photo');
  await pressButton('Remove photo');

  await screen.findByLabelText('Add photo');
  expect(queryPhoto()).toBeNull();
});
