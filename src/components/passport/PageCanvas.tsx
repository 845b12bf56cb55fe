import {
  Canvas,
  ColorMatrix,
  Path,
  type SkImage,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { interpolateValue } from '@/helpers/math';
import type { AnimatedAdjust } from '@/hooks/useAnimatedAdjust';
import { mapQuad } from '@/imaging/geometry';
import { transformPoint } from '@/imaging/matrix';
import { getBrightnessMatrix } from '@/imaging/passport/brightness';
import { getCornerProblem } from '@/imaging/passport/corners';
import { getCorner, getSizeCorners } from '@/imaging/passport/quad';
import { OVERLAY_COLORS } from '@/theme/tokens';
import type { Size } from '@/types/geometry';
import type { PassportAdjust } from '@/types/passport';

import { SourceLayer } from '../editor/SourceLayer';
import { CornerHandle } from './CornerHandle';
import { Magnifier } from './Magnifier';
import { getOutlinePath, getViewportMatrix } from './viewportGeometry';

const CORNER_NAMES = [
  'topLeft',
  'topRight',
  'bottomRight',
  'bottomLeft',
] as const;

interface PageCanvasProps {
  image: SkImage;
  sourceSize: Size;
  viewportSize: Size;
  animatedAdjust: AnimatedAdjust<PassportAdjust>;
}

/** The photo with its outline, the four handles and the magnifier. */
export const PageCanvas = ({
  image,
  sourceSize,
  viewportSize,
  animatedAdjust,
}: PageCanvasProps): ReactNode => {
  const { t } = useTranslation();
  const { adjust, previousAdjust, progress, settledAdjust } = animatedAdjust;
  const activeIndex = useSharedValue<number | null>(null);

  const viewportMatrix = useDerivedValue(() =>
    getViewportMatrix(sourceSize, viewportSize, adjust.get().quarterTurns),
  );
  const viewportCorners = useDerivedValue(() =>
    mapQuad(adjust.get().corners, (to, index) => {
      const from = getCorner(previousAdjust.get().corners, index);
      return transformPoint(viewportMatrix.get(), {
        x: interpolateValue(from.x, to.x, progress.get()),
        y: interpolateValue(from.y, to.y, progress.get()),
      });
    }),
  );
  const activeCorner = useDerivedValue(() => {
    const index = activeIndex.get();
    return index === null ? null : getCorner(viewportCorners.get(), index);
  });
  const outlinePath = useDerivedValue(() =>
    getOutlinePath(viewportCorners.get()),
  );
  const scrimPath = useDerivedValue(
    () => getOutlinePath(getSizeCorners(viewportSize)) + outlinePath.get(),
  );
  const outlineColor = useDerivedValue(() =>
    getCornerProblem(adjust.get().corners)
      ? OVERLAY_COLORS.warning
      : OVERLAY_COLORS.accent,
  );
  const brightnessMatrix = useDerivedValue(() =>
    getBrightnessMatrix(adjust.get().brightness),
  );

  const photo = (
    <SourceLayer image={image} matrix={viewportMatrix}>
      <ColorMatrix matrix={brightnessMatrix} />
    </SourceLayer>
  );

  return (
    <View className="flex-1" style={{ backgroundColor: OVERLAY_COLORS.label }}>
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        {/* Where the outline leaves the photo, the output is white. */}
        <Path path={outlinePath} color={OVERLAY_COLORS.paper} />
        {photo}
        <Path
          path={scrimPath}
          fillType="evenOdd"
          color={OVERLAY_COLORS.scrim}
        />
        <Path
          path={outlinePath}
          style="stroke"
          strokeWidth={2}
          strokeJoin="round"
          color={outlineColor}
        />
        <Magnifier corner={activeCorner} viewportSize={viewportSize}>
          {photo}
        </Magnifier>
      </Canvas>
      {CORNER_NAMES.map((name, position) => {
        // Each quarter turn moves every corner one position clockwise on screen.
        const index = (position - settledAdjust.quarterTurns + 4) % 4;
        return (
          <CornerHandle
            key={index}
            index={index}
            label={t(`passportEditor.corners.${name}`)}
            sourceSize={sourceSize}
            animatedAdjust={animatedAdjust}
            viewportMatrix={viewportMatrix}
            viewportCorners={viewportCorners}
            activeIndex={activeIndex}
          />
        );
      })}
    </View>
  );
};
