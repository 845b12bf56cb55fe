import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Size } from '@/types/geometry';

/** Fractions of the window's height. When the screen scrolls, the rest is room to scroll from. */
const MIN_HEIGHT = 0.38;
const SCROLLING_MIN_HEIGHT = 0.55;

interface ImageViewportProps {
  children: (size: Size) => ReactNode;
}

/** The picture area of the camera and the editors. It takes the height that the controls leave. */
export const ImageViewport = ({ children }: ImageViewportProps): ReactNode => {
  const [size, handleLayout] = useLayoutSize();
  const { height } = useWindowDimensions();
  const minHeight =
    height * (useLargeText() ? SCROLLING_MIN_HEIGHT : MIN_HEIGHT);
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
