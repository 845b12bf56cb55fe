import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Size } from '@/types/geometry';

/** Fractions of the window's height. At large text the screen scrolls, so the minimum is higher. */
const MIN_HEIGHT_FRACTION = 0.38;
const LARGE_TEXT_MIN_HEIGHT_FRACTION = 0.55;

interface ImageViewportProps {
  /** The minimum height, as a fraction of the window's height. */
  minHeightFraction?: number;
  children: (size: Size) => ReactNode;
}

/** The image area of the camera and the editors. It fills its parent's remaining height. */
export const ImageViewport = ({
  minHeightFraction,
  children,
}: ImageViewportProps): ReactNode => {
  const [size, handleLayout] = useLayoutSize();
  const { height } = useWindowDimensions();
  const defaultFraction = useLargeText()
    ? LARGE_TEXT_MIN_HEIGHT_FRACTION
    : MIN_HEIGHT_FRACTION;
  const minHeight = height * (minHeightFraction ?? defaultFraction);
  return (
    <View
      testID="viewport"
      className="grow overflow-hidden"
      style={{ minHeight }}
      onLayout={handleLayout}
    >
      <View className="absolute inset-0">{size && children(size)}</View>
    </View>
  );
};
