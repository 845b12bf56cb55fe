import { Canvas, type SkImage } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, withTiming } from 'react-native-reanimated';

import { interpolateValue } from '@/helpers/math';
import { applyGestureStep, useCropGesture } from '@/hooks/useCropGesture';
import type { EditorSession } from '@/hooks/useEditorSession';
import { useLargeText } from '@/hooks/useLargeText';
import { useMoveActions } from '@/hooks/useMoveActions';
import { fitRect, FRAME_ASPECTS } from '@/imaging/guideFrame';
import {
  composeMatrices,
  createScaleMatrix,
  createTranslationMatrix,
} from '@/imaging/matrix';
import { getVisaMatrix } from '@/imaging/visa/visaCrop';
import { VISA_OUTPUT_SIZE, VISA_TARGETS } from '@/imaging/visa/visaTargets';
import { TRANSITION } from '@/theme/motion';
import { OVERLAY_COLORS } from '@/theme/tokens';
import type { Size } from '@/types/geometry';
import type { VisaProject } from '@/types/project';
import type { VisaAdjust } from '@/types/visa';

import { SourceLayer } from '../editor/SourceLayer';
import { FrameScrim } from '../FrameScrim';
import { CropGuides } from './CropGuides';
import { GuideLabel } from './GuideLabel';
import { CHIN_Y } from './guidePaths';

/** The fraction of the viewport that the window fills, along its tighter axis. */
const WINDOW_FILL_FRACTION = 0.94;

/** Output pixels per accessibility action. */
const MOVE_STEP = 10;

const FADED_GUIDE_OPACITY = 0.3;

const { topMargin } = VISA_TARGETS;

const interpolateAdjust = (
  from: VisaAdjust,
  to: VisaAdjust,
  progress: number,
): VisaAdjust => {
  'worklet';
  return {
    ...to,
    scale: interpolateValue(from.scale, to.scale, progress),
    offsetX: interpolateValue(from.offsetX, to.offsetX, progress),
    offsetY: interpolateValue(from.offsetY, to.offsetY, progress),
    rotationDeg: interpolateValue(from.rotationDeg, to.rotationDeg, progress),
  };
};

interface CropCanvasProps {
  image: SkImage;
  sourceSize: Size;
  viewportSize: Size;
  session: EditorSession<VisaProject>;
  /** When false, the guides fade and their labels are hidden. */
  areGuidesEmphasized: boolean;
}

/** The photo under the fixed 2:3 window and its five guides. */
export const CropCanvas = ({
  image,
  sourceSize,
  viewportSize,
  session: { adjust, previousAdjust, progress, animateAdjust, isLocked },
  areGuidesEmphasized,
}: CropCanvasProps): ReactNode => {
  const { t } = useTranslation();
  // At large text sizes the labels would cover the face; the advice names the guides.
  const hasLabels = !useLargeText() && areGuidesEmphasized;
  const frame = useMemo(
    () => fitRect(FRAME_ASPECTS.visa, viewportSize, WINDOW_FILL_FRACTION),
    [viewportSize],
  );
  const gesture = useCropGesture(adjust, sourceSize, frame, !isLocked);

  const guideOpacity = useDerivedValue(() =>
    withTiming<number>(
      areGuidesEmphasized ? 1 : FADED_GUIDE_OPACITY,
      TRANSITION,
    ),
  );

  const matrix = useDerivedValue(() => {
    const scale = frame.width / VISA_OUTPUT_SIZE.width;
    return composeMatrices(
      getVisaMatrix(
        interpolateAdjust(previousAdjust.get(), adjust.get(), progress.get()),
        sourceSize,
      ),
      composeMatrices(
        createScaleMatrix(scale, scale),
        createTranslationMatrix(frame.left, frame.top),
      ),
    );
  });

  const moveActions = useMoveActions(({ x, y }) =>
    animateAdjust(
      applyGestureStep(adjust.get(), sourceSize, {
        translation: { x: x * MOVE_STEP, y: y * MOVE_STEP },
      }),
    ),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={t('visaEditor.photo')}
        {...(!isLocked && moveActions)}
        className="flex-1"
        style={{ backgroundColor: OVERLAY_COLORS.label }}
      >
        <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
          <SourceLayer image={image} matrix={matrix} />
          <FrameScrim frame={frame} color={OVERLAY_COLORS.scrim} />
          <CropGuides frame={frame} opacity={guideOpacity} />
        </Canvas>
        {hasLabels && (
          <>
            <GuideLabel
              label={t('visaEditor.topOfHair')}
              frame={frame}
              centerY={(topMargin.min + topMargin.max) / 2}
            />
            <GuideLabel
              label={t('visaEditor.chin')}
              frame={frame}
              centerY={CHIN_Y}
            />
          </>
        )}
      </View>
    </GestureDetector>
  );
};
