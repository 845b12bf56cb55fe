import { Canvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getViewfinderFrame } from '@/imaging/guideFrame';
import { OVERLAY_COLORS, RADII } from '@/theme/tokens';
import type { Rect, Size } from '@/types/geometry';
import type { ProjectKind } from '@/types/project';

import { FrameScrim } from '../FrameScrim';
import { GuideStroke } from '../GuideStroke';
import { getGuidePaths } from '../visa/guidePaths';

/** Fractions of the frame: the length of a corner mark, and the top of the MRZ band. */
const CORNER_MARK_FRACTION = 0.09;
const MRZ_TOP_FRACTION = 0.74;

const getCornerMarksPath = ({ left, top, width, height }: Rect): string => {
  const length = width * CORNER_MARK_FRACTION;
  const [right, bottom] = [left + width, top + height];
  const radius = RADII.image;
  const arc = `A${radius} ${radius} 0 0 1`;
  return [
    `M${left} ${top + length} V${top + radius} ${arc} ${left + radius} ${top} H${left + length}`,
    `M${right - length} ${top} H${right - radius} ${arc} ${right} ${top + radius} V${top + length}`,
    `M${right} ${bottom - length} V${bottom - radius} ${arc} ${right - radius} ${bottom} H${right - length}`,
    `M${left + length} ${bottom} H${left + radius} ${arc} ${left} ${bottom - radius} V${bottom - length}`,
  ].join(' ');
};

interface ViewfinderOverlayProps {
  kind: ProjectKind;
  size: Size;
}

export const ViewfinderOverlay = ({
  kind,
  size,
}: ViewfinderOverlayProps): ReactNode => {
  const frame = getViewfinderFrame(kind, size);
  const visaPaths = getGuidePaths(frame);
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <FrameScrim frame={frame} color={OVERLAY_COLORS.scrim} />
      {kind === 'visa' ? (
        <GuideStroke path={`${visaPaths.head} ${visaPaths.shoulders}`} />
      ) : (
        <>
          <GuideStroke path={getCornerMarksPath(frame)} />
          <GuideStroke
            isDashed
            path={`M${frame.left} ${frame.top + frame.height * MRZ_TOP_FRACTION} h${frame.width}`}
          />
        </>
      )}
    </Canvas>
  );
};
