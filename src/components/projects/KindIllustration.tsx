import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { createRange } from '@/helpers/math';
import { OVERLAY_COLORS, PALETTES } from '@/theme/tokens';
import type { ProjectKind } from '@/types/project';

type Shape = Pick<
  ViewStyle,
  'left' | 'top' | 'width' | 'height' | 'borderRadius'
>;

const MRZ_DASH_COUNT = 9;

const createMrzLine = (top: `${number}%`): Shape[] =>
  createRange(MRZ_DASH_COUNT).map((index) => ({
    left: `${10 + index * 9.2}%`,
    top,
    width: '6%',
  }));

/** A shape with `height` is drawn as an outline, and one without as a line. */
const SHAPES: Record<ProjectKind, Shape[]> = {
  visa: [
    {
      left: '23%',
      top: '15%',
      width: '54%',
      height: '49%',
      borderRadius: '50%',
    },
    {
      left: '8%',
      top: '75%',
      width: '84%',
      height: '56%',
      borderRadius: '50%',
    },
  ],
  passport: [
    {
      left: '10%',
      top: '16%',
      width: '25%',
      height: '44%',
      borderRadius: '16%',
    },
    { left: '44%', top: '21%', width: '42%' },
    { left: '44%', top: '37%', width: '28%' },
    { left: '44%', top: '53%', width: '36%' },
    ...createMrzLine('72%'),
    ...createMrzLine('83%'),
  ],
};

interface KindIllustrationProps {
  kind: ProjectKind;
  strokeWidth: number;
}

/** The placeholder for a missing thumbnail. It fills its parent. */
export const KindIllustration = ({
  kind,
  strokeWidth,
}: KindIllustrationProps): ReactNode => {
  const color = PALETTES.light.primary;
  return (
    <View
      className="absolute inset-0 overflow-hidden"
      style={{ backgroundColor: OVERLAY_COLORS.paper }}
    >
      {SHAPES[kind].map((shape, index) => (
        <View
          key={index}
          className="absolute"
          style={[
            shape,
            shape.height
              ? { borderWidth: strokeWidth, borderColor: color }
              : {
                  height: strokeWidth,
                  borderRadius: strokeWidth,
                  backgroundColor: color,
                },
          ]}
        />
      ))}
    </View>
  );
};
