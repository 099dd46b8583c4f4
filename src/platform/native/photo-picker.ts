import { launchImageLibraryAsync } from 'expo-image-picker';

import type { UploadFile } from '@/platform';

const JPEG_QUALITY = 0.8;

export async function pickPhoto(): Promise<UploadFile | null> {
  // The crop step re-encodes HEIC as JPEG. Without `allowsEditing`, iOS returns HEIC unchanged.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: JPEG_QUALITY,
  });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, name: 'photo', type: asset.mimeType ?? 'image/jpeg' } : null;
}
