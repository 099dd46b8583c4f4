import { shareAsync } from 'expo-sharing';

import { shareFile } from './sharing';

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
