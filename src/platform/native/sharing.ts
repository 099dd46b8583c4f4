import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFile } from '@/platform';

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  // The file stays in the cache: on Android the receiving app can read it after shareAsync resolves.
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
