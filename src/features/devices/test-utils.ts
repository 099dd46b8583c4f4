import { act, screen } from '@testing-library/react-native';

import { renderApp, type RenderOptions } from '@/lib/test-utils';
import type { FakeAdapters } from '@dev/adapters/fake-adapters';

export async function renderScanner(options: RenderOptions) {
  const app = await renderApp(options);
  await screen.findByRole('button', { name: 'Type the serial instead' });
  return app;
}

export async function scanQrCode(adapters: FakeAdapters, text: string): Promise<void> {
  await act(async () => adapters.scanQrCode(text));
}
