import { renderHook } from '@testing-library/react-native';

import { useLayerAccessibilityProps, useSheetStackEntry } from './sheet-stack';

jest.unmock('./sheet-stack');

const EXPOSED = { accessibilityElementsHidden: false, importantForAccessibility: 'auto' };
const HIDDEN = {
  accessibilityElementsHidden: true,
  importantForAccessibility: 'no-hide-descendants',
};

function useLayerProps([isLowerSheetOpen, isUpperSheetOpen]) {
  return [
    useLayerAccessibilityProps(),
    useLayerAccessibilityProps(useSheetStackEntry(isLowerSheetOpen)),
    useLayerAccessibilityProps(useSheetStackEntry(isUpperSheetOpen)),
  ];
}

it.each([
  { openStates: [true, true], expected: [HIDDEN, HIDDEN, EXPOSED] },
  { openStates: [true, false], expected: [HIDDEN, EXPOSED, HIDDEN] },
  { openStates: [false, false], expected: [EXPOSED, HIDDEN, HIDDEN] },
])('exposes only the top layer for the open states $openStates', ({ openStates, expected }) => {
  const { result, rerender } = renderHook(useLayerProps, { initialProps: [true, true] });

  rerender(openStates);

  expect(result.current).toMatchObject(expected);
});
