import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The iOS `inactive` state, as under a permission dialog, counts as the foreground. */
export function useIsForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  return appState !== 'background';
}
