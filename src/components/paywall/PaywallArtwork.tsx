import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useSelectedTraveler } from '@/hooks/useSelectedTraveler';
import { useShortWindow } from '@/hooks/useShortWindow';
import { useTravelers } from '@/hooks/useStores';
import { OVERLAY_COLORS } from '@/theme/tokens';
import type { ProjectKind } from '@/types/project';

import { Thumbnail } from '../projects/Thumbnail';

/** The circle's diameter, as a fraction of the window's height. */
const DIAMETER_FRACTION = 0.26;

/** Back to front. Sizes and offsets are fractions of the diameter. */
const THUMBNAIL_LAYOUTS: {
  kind: ProjectKind;
  longSide: number;
  x: number;
  y: number;
  rotation: string;
}[] = [
  { kind: 'passport', longSide: 0.82, x: 0.2, y: 0.12, rotation: '7deg' },
  { kind: 'visa', longSide: 0.68, x: -0.3, y: -0.04, rotation: '-8deg' },
];

/** Shows the latest file of each kind, for the traveler of the last updated project. */
export const PaywallArtwork = (): ReactNode => {
  const [traveler] = useSelectedTraveler(useTravelers());
  const { height } = useWindowDimensions();
  if (useShortWindow()) return null;
  const diameter = height * DIAMETER_FRACTION;
  return (
    <View className="grow justify-center">
      <View
        testID="paywall-artwork"
        className="items-center justify-center self-center rounded-full bg-primaryContainer"
        style={{ width: diameter, height: diameter }}
      >
        {THUMBNAIL_LAYOUTS.map(({ kind, longSide, x, y, rotation }) => (
          <View
            key={kind}
            className="absolute rounded-image p-1"
            style={{
              backgroundColor: OVERLAY_COLORS.paper,
              boxShadow: OVERLAY_COLORS.paperShadow,
              transform: [
                { translateX: x * diameter },
                { translateY: y * diameter },
                { rotate: rotation },
              ],
            }}
          >
            <Thumbnail
              kind={kind}
              path={traveler?.latestProjects[kind]?.thumbnailPath}
              maxSize={{
                width: longSide * diameter,
                height: longSide * diameter,
              }}
            />
          </View>
        ))}
      </View>
    </View>
  );
};
