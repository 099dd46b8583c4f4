import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

/** Skia binds to CanvasKit when it is imported, so the app is imported after CanvasKit has loaded. */
async function startPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { Preview } = await import('./preview');
  registerRootComponent(Preview);
}

void startPreview();
