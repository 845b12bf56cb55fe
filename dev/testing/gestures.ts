import { act } from '@testing-library/react-native';
import {
  type PanGesture,
  type PinchGesture,
  type RotationGesture,
  State,
} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { toRadians } from '@/helpers/math';
import type { Point } from '@/types/geometry';

import { flushPendingUpdates, VIEWPORT_SIZE } from './userActions';

const VIEWPORT_CENTER = {
  x: VIEWPORT_SIZE.width / 2,
  y: VIEWPORT_SIZE.height / 2,
};

/** Only the events between activation and the end reach `onUpdate` and `onChange`. */
const createEvents = <Payload>(start: Payload, end: Payload) => [
  { ...start, state: State.BEGAN },
  { ...start, state: State.ACTIVE },
  { ...end, state: State.ACTIVE },
  { ...end, state: State.END },
];

/** Drags by `x` and `y` points from the origin of the gesture's view. */
export const performDrag = async (
  gestureTestId: string,
  { x = 0, y = 0 }: Partial<Point>,
): Promise<void> => {
  act(() =>
    fireGestureHandler<PanGesture>(
      getByGestureTestId(gestureTestId),
      createEvents(
        { x: 0, y: 0, translationX: 0, translationY: 0 },
        { x, y, translationX: x, translationY: y },
      ),
    ),
  );
  await flushPendingUpdates();
};

export const performPinch = async (scale: number): Promise<void> => {
  const focalPoint = { focalX: VIEWPORT_CENTER.x, focalY: VIEWPORT_CENTER.y };
  act(() =>
    fireGestureHandler<PinchGesture>(
      getByGestureTestId('crop-pinch'),
      createEvents({ ...focalPoint, scale: 1 }, { ...focalPoint, scale }),
    ),
  );
  await flushPendingUpdates();
};

export const performRotation = async (degrees: number): Promise<void> => {
  const anchor = { anchorX: VIEWPORT_CENTER.x, anchorY: VIEWPORT_CENTER.y };
  act(() =>
    fireGestureHandler<RotationGesture>(
      getByGestureTestId('crop-rotation'),
      createEvents(
        { ...anchor, rotation: 0 },
        { ...anchor, rotation: toRadians(degrees) },
      ),
    ),
  );
  await flushPendingUpdates();
};
