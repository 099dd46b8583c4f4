import { useMMKVString } from 'react-native-mmkv';
import { Uniwind } from 'uniwind';
import { z } from 'zod';

import { deviceStorage } from '@/lib/storage';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

type Appearance = (typeof APPEARANCES)[number];

const APPEARANCE_KEY = 'appearance';
const appearanceSchema = z.enum(APPEARANCES).catch('system');

/** Sets the theme that styles, the status bar, the navigator and native controls follow. */
export function applyStoredAppearance(): void {
  Uniwind.setTheme(appearanceSchema.parse(deviceStorage.getString(APPEARANCE_KEY)));
}

function setAppearance(appearance: Appearance): void {
  deviceStorage.set(APPEARANCE_KEY, appearance);
  applyStoredAppearance();
}

export function useAppearancePreference(): [Appearance, (appearance: Appearance) => void] {
  const [storedValue] = useMMKVString(APPEARANCE_KEY, deviceStorage);
  return [appearanceSchema.parse(storedValue), setAppearance];
}
