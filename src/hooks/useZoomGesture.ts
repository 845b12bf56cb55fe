import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { clampValue } from '@/helpers/math';
import { TRANSITION } from '@/theme/motion';
import type { Point, Size } from '@/types/geometry';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** `x` and `y` are the offset of the content's center from the viewport's, in points. */
type Zoom = { scale: number; x: number; y: number };

/** Pinch, drag and double tap for content that is centered in a viewport and never leaves it. */
export const useZoomGesture = (
  contentSize: Size,
  viewportSize: Size,
): [ComposedGesture, ReturnType<typeof useAnimatedStyle<ViewStyle>>] => {
  const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 });

  const clampZoom = ({ scale, x, y }: Zoom): Zoom => {
    'worklet';
    const maxX =
      Math.max(0, contentSize.width * scale - viewportSize.width) / 2;
    const maxY =
      Math.max(0, contentSize.height * scale - viewportSize.height) / 2;
    return {
      scale,
      x: clampValue(x, -maxX, maxX),
      y: clampValue(y, -maxY, maxY),
    };
  };

  /** Returns the zoom at `targetScale` that keeps the content under `focalPoint` in position. */
  const scaleZoom = (targetScale: number, focalPoint: Point): Zoom => {
    'worklet';
    const currentZoom = zoom.get();
    const scale = clampValue(targetScale, 1, MAX_SCALE);
    const factor = scale / currentZoom.scale;
    const focalX = focalPoint.x - viewportSize.width / 2;
    const focalY = focalPoint.y - viewportSize.height / 2;
    return clampZoom({
      scale,
      x: focalX + (currentZoom.x - focalX) * factor,
      y: focalY + (currentZoom.y - focalY) * factor,
    });
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .withTestId('viewer-pinch')
      .onChange(({ scaleChange, focalX: x, focalY: y }) =>
        zoom.set(scaleZoom(zoom.get().scale * scaleChange, { x, y })),
      ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = zoom.get();
        zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) => {
        const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
        zoom.set(withTiming(scaleZoom(scale, { x, y }), TRANSITION));
      }),
  );

  const style = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return [gesture, style];
};
