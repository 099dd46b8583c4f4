import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePositioningPreference } from '@/features/positioning/hooks/use-positioning-preference';
import { type PositionResult, useAdapters } from '@/platform';

export type PositionWatch = {
  position: PositionResult | null;
  /** Opens the system settings, and restarts the watch when the user returns. */
  openSettings: () => void;
};

/** Watches the phone's position while indoor positioning is on and the screen has focus. */
export function usePosition(): PositionWatch {
  const { location, openSystemSettings } = useAdapters();
  const [isEnabled] = usePositioningPreference();
  const isFocused = useIsFocused();
  const [position, setPosition] = useState<PositionResult | null>(null);
  const [isInSettings, setIsInSettings] = useState(false);
  const shouldWatch = isEnabled && isFocused && !isInSettings;

  useEffect(() => {
    if (!shouldWatch) {
      return undefined;
    }
    const stopWatching = location.watchPosition(setPosition);
    return () => {
      stopWatching();
      setPosition(null);
    };
  }, [shouldWatch, location]);

  // Restarting on every app state change would loop: Android's permission request causes one.
  useEffect(() => {
    if (!isInSettings) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsInSettings(appState !== 'active'),
    );
    return () => subscription.remove();
  }, [isInSettings]);

  function openSettings() {
    setIsInSettings(true);
    openSystemSettings();
  }

  return { position, openSettings };
}
