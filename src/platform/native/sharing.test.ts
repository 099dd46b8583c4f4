import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareFile, shareText } from './sharing';

const mockWrite = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => ({
    uri: segments.join('/'),
    create: jest.fn(),
    write: mockWrite,
  })),
}));

it('shares the content as a file in the cache directory', async () => {
  await shareFile({ fileName: 'log.csv', mimeType: 'text/csv', content: 'Time,Door' });

  expect(mockWrite).toHaveBeenCalledWith('Time,Door');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/log.csv', { mimeType: 'text/csv' });
});

it('shares text as the message of the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await shareText('luxward://join/ABCD');

  expect(Share.share).toHaveBeenCalledWith({ message: 'luxward://join/ABCD' });
});
