import {
  Canvas,
  ColorMatrix,
  Group,
  Paint,
  Path,
  type SkImage,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { interpolateValue } from '@/helpers/math';
import type { EditorSession } from '@/hooks/useEditorSession';
import { useLiveValue } from '@/hooks/useLiveValue';
import { mapQuad } from '@/imaging/geometry';
import { transformPoint } from '@/imaging/matrix';
import { getBrightnessMatrix } from '@/imaging/passport/brightness';
import { getCornerProblem } from '@/imaging/passport/corners';
import { getCorner, getSizeCorners } from '@/imaging/passport/quad';
import { OVERLAY_COLORS } from '@/theme/tokens';
import type { Quad, Size } from '@/types/geometry';
import type { PassportProject } from '@/types/project';

import { SourceLayer } from '../editor/SourceLayer';
import { CornerHandle } from './CornerHandle';
import { Magnifier } from './Magnifier';
import { useViewportMatrix } from './useViewportMatrix';
import { getHandleCenters, getPolygonPath } from './viewportGeometry';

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
  /** The part of the source, in its pixels, that is shown in addition to the outline. */
  visibleArea: Quad;
  session: EditorSession<PassportProject>;
}

/** The photo with its outline, the four handles and the magnifier. */
export const PageCanvas = ({
  image,
  sourceSize,
  viewportSize,
  visibleArea,
  session,
}: PageCanvasProps): ReactNode => {
  const { t } = useTranslation();
  const { adjust, previousAdjust, progress, isLocked } = session;
  const activeIndex = useSharedValue<number | null>(null);

  const quarterTurns = useLiveValue(() => {
    'worklet';
    return adjust.get().quarterTurns;
  });

  const viewportMatrix = useViewportMatrix({
    adjust,
    activeIndex,
    visibleArea,
    viewportSize,
  });
  const viewportCorners = useDerivedValue(() =>
    mapQuad(adjust.get().corners, (to, index) => {
      const from = getCorner(previousAdjust.get().corners, index);
      return transformPoint(viewportMatrix.get(), {
        x: interpolateValue(from.x, to.x, progress.get()),
        y: interpolateValue(from.y, to.y, progress.get()),
      });
    }),
  );
  const handleCenters = useDerivedValue(() =>
    getHandleCenters(viewportCorners.get(), viewportSize),
  );
  // Joins each displaced handle to its corner.
  const leaderPath = useDerivedValue(() =>
    viewportCorners
      .get()
      .map((corner, index) =>
        getPolygonPath([corner, getCorner(handleCenters.get(), index)]),
      )
      .join(' '),
  );
  const activeCorner = useDerivedValue(() => {
    const index = activeIndex.get();
    return index === null ? null : getCorner(viewportCorners.get(), index);
  });
  const outlinePath = useDerivedValue(() =>
    getPolygonPath(viewportCorners.get()),
  );
  const scrimPath = useDerivedValue(
    () => getPolygonPath(getSizeCorners(viewportSize)) + outlinePath.get(),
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
    <Group
      layer={
        <Paint>
          <ColorMatrix matrix={brightnessMatrix} />
        </Paint>
      }
    >
      <SourceLayer image={image} matrix={viewportMatrix} />
    </Group>
  );

  return (
    <View className="flex-1" style={{ backgroundColor: OVERLAY_COLORS.label }}>
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        {/* Where the outline leaves the photo, the output is white. */}
        <Path path={outlinePath} color={OVERLAY_COLORS.paper} />
        {photo}
        {!isLocked && (
          <>
            <Path
              path={scrimPath}
              fillType="evenOdd"
              color={OVERLAY_COLORS.scrim}
            />
            <Group style="stroke" strokeWidth={2}>
              <Path
                path={outlinePath}
                strokeJoin="round"
                color={outlineColor}
              />
              <Path path={leaderPath} color={OVERLAY_COLORS.stroke} />
            </Group>
          </>
        )}
        <Magnifier corner={activeCorner} viewportSize={viewportSize}>
          {photo}
        </Magnifier>
      </Canvas>
      {!isLocked &&
        CORNER_NAMES.map((name, position) => {
          // Each quarter turn moves every corner one position clockwise on screen.
          const index = (position - quarterTurns + 4) % 4;
          return (
            <CornerHandle
              key={index}
              index={index}
              label={t(`passportEditor.corners.${name}`)}
              sourceSize={sourceSize}
              animatedAdjust={session}
              viewportMatrix={viewportMatrix}
              handleCenters={handleCenters}
              activeIndex={activeIndex}
            />
          );
        })}
    </View>
  );
};
