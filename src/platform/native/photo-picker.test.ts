import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickPhoto } from './photo-picker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

it('returns the cropped photo as a FormData file', async () => {
  const uri = 'file:///cache/cropped.png';
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, mimeType: 'image/png' }] });

  expect(await pickPhoto()).toEqual({ uri, name: 'photo', type: 'image/png' });
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsEditing: true }),
  );
});

it('returns null when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto()).toBeNull();
});
