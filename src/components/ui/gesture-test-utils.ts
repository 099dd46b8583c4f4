import { act, fireEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

type TouchPoint = { x: number; y?: number };
type TestElement = Parameters<typeof fireEvent>[0];

export function firePan(testId: string, points: TouchPoint[], finalState: State = State.END) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...points[0] },
      { state: State.ACTIVE, ...points[0] },
      ...points,
      { state: finalState, ...points.at(-1) },
    ]),
  );
}

export function fireTap(testId: string, point: TouchPoint) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [{ state: State.ACTIVE, ...point }]),
  );
}

export function fireAccessibilityAction(element: TestElement, actionName: string) {
  return act(async () =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export function fireLayout(element: TestElement, width: number) {
  return act(async () => fireEvent(element, 'layout', { nativeEvent: { layout: { width } } }));
}
