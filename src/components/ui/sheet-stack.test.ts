import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useSheetStackEntry, useTalkBackProps } from './sheet-stack';

function useLayerImportance([isLowerSheetOpen, isUpperSheetOpen]) {
  return [
    useTalkBackProps(),
    useTalkBackProps(useSheetStackEntry(isLowerSheetOpen)),
    useTalkBackProps(useSheetStackEntry(isUpperSheetOpen)),
  ].map((props) => props.importantForAccessibility);
}

beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

it.each([
  [
    [true, true],
    ['no-hide-descendants', 'no-hide-descendants', 'auto'],
  ],
  [
    [true, false],
    ['no-hide-descendants', 'auto', 'no-hide-descendants'],
  ],
  [
    [false, false],
    ['auto', 'no-hide-descendants', 'no-hide-descendants'],
  ],
])('exposes only the top layer to TalkBack for the open states %j', (openStates, expected) => {
  const { result, rerender } = renderHook(useLayerImportance, { initialProps: [true, true] });

  rerender(openStates);

  expect(result.current).toEqual(expected);
});
