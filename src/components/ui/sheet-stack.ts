import { useEffect, useId } from 'react';
import type { ViewProps } from 'react-native';
import { create } from 'zustand';

const useSheetStackStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Keeps the calling sheet on the stack while `isOpen`, and returns its id. */
export function useSheetStackEntry(isOpen: boolean): string {
  const sheetId = useId();

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    useSheetStackStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useSheetStackStore.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
  }, [isOpen, sheetId]);

  return sheetId;
}

export function useHasOpenSheet(): boolean {
  return useSheetStackStore(({ sheetIds }) => sheetIds.length > 0);
}

/**
 * Returns props that hide a view from screen readers while a sheet covers it; React Native's `View`
 * ignores `aria-modal`. The view is the sheet with `sheetId`, or the screens if it is omitted.
 */
export function useLayerAccessibilityProps(sheetId?: string): ViewProps {
  const isHidden = useSheetStackStore(({ sheetIds }) => sheetIds.at(-1) !== sheetId);

  // Without `collapsable`, each change would flatten or unflatten the view and move its children.
  return {
    collapsable: false,
    accessibilityElementsHidden: isHidden,
    importantForAccessibility: isHidden ? 'no-hide-descendants' : 'auto',
  };
}
