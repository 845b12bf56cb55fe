import { Canvas, Rect, type SkImage } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import { interpolateValue } from '@/helpers/math';
import type { AnimatedAdjust } from '@/hooks/useAnimatedAdjust';
import { NEUTRAL_STEP, useCropGesture } from '@/hooks/useCropGesture';
import { useLargeText } from '@/hooks/useLargeText';
import { useMoveActions } from '@/hooks/useMoveActions';
import { fitRect, FRAME_ASPECTS } from '@/imaging/guideFrame';
import { composeMatrices } from '@/imaging/matrix';
import { applyVisaGesture, getVisaMatrix } from '@/imaging/visa/visaCrop';
import { VISA_OUTPUT_SIZE, VISA_TARGETS } from '@/imaging/visa/visaTargets';
import { OVERLAY_COLORS } from '@/theme/tokens';
import type { Matrix, Size } from '@/types/geometry';
import type { VisaAdjust } from '@/types/visa';

import { SourceLayer } from '../editor/SourceLayer';
import { FrameScrim } from '../FrameScrim';
import { GuideStroke } from '../GuideStroke';
import { GuideLabel } from './GuideLabel';
import { CHIN_LEVEL, getGuidePaths } from './guidePaths';

/** How much of the viewport the window fills, along its tighter axis. */
const WINDOW_FILL = 0.94;

/** Output pixels per accessibility action. */
const MOVE_STEP = 10;

interface CropCanvasProps {
  image: SkImage;
  sourceSize: Size;
  viewportSize: Size;
  animatedAdjust: AnimatedAdjust<VisaAdjust>;
}

/** The photo under the fixed 2:3 window and its five guides. */
export const CropCanvas = ({
  image,
  sourceSize,
  viewportSize,
  animatedAdjust,
}: CropCanvasProps): ReactNode => {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const { adjust, previousAdjust, progress, animateTo } = animatedAdjust;
  const frame = useMemo(
    () => fitRect(FRAME_ASPECTS.visa, viewportSize, WINDOW_FILL),
    [viewportSize],
  );
  const gesture = useCropGesture(adjust, sourceSize, frame);
  const guidePaths = getGuidePaths(frame);
  const { topMargin } = VISA_TARGETS;

  const matrix = useDerivedValue(() => {
    const from = previousAdjust.get();
    const to = adjust.get();
    const blend = (key: Exclude<keyof VisaAdjust, 'faceFound'>): number =>
      interpolateValue(from[key], to[key], progress.get());
    const shownAdjust = {
      ...to,
      scale: blend('scale'),
      offsetX: blend('offsetX'),
      offsetY: blend('offsetY'),
      rotationDeg: blend('rotationDeg'),
    };
    const scale = frame.width / VISA_OUTPUT_SIZE.width;
    const outputToViewport: Matrix = [
      scale,
      0,
      frame.left,
      0,
      scale,
      frame.top,
      0,
      0,
      1,
    ];
    return composeMatrices(
      getVisaMatrix(shownAdjust, sourceSize),
      outputToViewport,
    );
  });

  const moveActions = useMoveActions(({ x, y }) =>
    animateTo(
      applyVisaGesture(adjust.get(), sourceSize, {
        ...NEUTRAL_STEP,
        translation: { x: x * MOVE_STEP, y: y * MOVE_STEP },
      }),
    ),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        role="img"
        aria-label={t('visaEditor.photo')}
        {...moveActions}
        className="flex-1"
        style={{ backgroundColor: OVERLAY_COLORS.label }}
      >
        <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
          <SourceLayer image={image} matrix={matrix} />
          <FrameScrim frame={frame} color={OVERLAY_COLORS.scrim} />
          <Rect
            x={frame.left}
            y={frame.top + frame.height * topMargin.min}
            width={frame.width}
            height={frame.height * (topMargin.max - topMargin.min)}
            color={OVERLAY_COLORS.band}
          />
          <GuideStroke
            isDashed
            path={`${guidePaths.chin} ${guidePaths.axis}`}
          />
          <GuideStroke path={`${guidePaths.head} ${guidePaths.shoulders}`} />
        </Canvas>
        {/* At large text sizes the labels would cover the face; the advice below names the guides. */}
        {!isLargeText && (
          <>
            <GuideLabel
              label={t('visaEditor.topOfHair')}
              frame={frame}
              level={(topMargin.min + topMargin.max) / 2}
            />
            <GuideLabel
              label={t('visaEditor.chin')}
              frame={frame}
              level={CHIN_LEVEL}
            />
          </>
        )}
      </View>
    </GestureDetector>
  );
};
