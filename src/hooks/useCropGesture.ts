import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { toDegrees } from '@/helpers/math';
import { applyVisaGesture, type VisaGesture } from '@/imaging/visa/visaCrop';
import { VISA_OUTPUT_SIZE } from '@/imaging/visa/visaTargets';
import type { Point, Rect, Size } from '@/types/geometry';
import type { VisaAdjust } from '@/types/visa';

const IDENTITY_STEP: VisaGesture = {
  translation: { x: 0, y: 0 },
  scaleFactor: 1,
  rotationDeg: 0,
  focalPoint: { x: VISA_OUTPUT_SIZE.width / 2, y: VISA_OUTPUT_SIZE.height / 2 },
};

/** Applies the given parts of a gesture step. `focalPoint` defaults to the window's center. */
export const applyGestureStep = (
  adjust: VisaAdjust,
  sourceSize: Size,
  step: Partial<VisaGesture>,
): VisaAdjust => {
  'worklet';
  return applyVisaGesture(adjust, sourceSize, { ...IDENTITY_STEP, ...step });
};

/** Simultaneous drag, pinch and twist on the UI thread. `frame` is in the detector's points. */
export const useCropGesture = (
  adjust: SharedValue<VisaAdjust>,
  sourceSize: Size,
  frame: Rect,
  isEnabled: boolean,
): ComposedGesture =>
  useMemo(() => {
    const pixelsPerPoint = VISA_OUTPUT_SIZE.width / frame.width;
    const getOutputPoint = (x: number, y: number): Point => {
      'worklet';
      return {
        x: (x - frame.left) * pixelsPerPoint,
        y: (y - frame.top) * pixelsPerPoint,
      };
    };
    const applyStep = (step: Partial<VisaGesture>): void => {
      'worklet';
      adjust.set(applyGestureStep(adjust.get(), sourceSize, step));
    };

    return Gesture.Simultaneous(
      Gesture.Pan()
        .withTestId('crop-pan')
        .enabled(isEnabled)
        .averageTouches(true)
        .minDistance(1)
        .onChange(({ changeX, changeY }) => {
          'worklet';
          applyStep({
            translation: {
              x: changeX * pixelsPerPoint,
              y: changeY * pixelsPerPoint,
            },
          });
        }),
      Gesture.Pinch()
        .withTestId('crop-pinch')
        .enabled(isEnabled)
        .onChange(({ scaleChange, focalX, focalY }) => {
          'worklet';
          applyStep({
            scaleFactor: scaleChange,
            focalPoint: getOutputPoint(focalX, focalY),
          });
        }),
      Gesture.Rotation()
        .withTestId('crop-rotation')
        .enabled(isEnabled)
        .onChange(({ rotationChange, anchorX, anchorY }) => {
          'worklet';
          applyStep({
            rotationDeg: toDegrees(rotationChange),
            focalPoint: getOutputPoint(anchorX, anchorY),
          });
        }),
    );
  }, [adjust, sourceSize, frame, isEnabled]);
