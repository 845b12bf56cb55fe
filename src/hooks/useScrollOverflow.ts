import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { useLayoutSize } from './useLayoutSize';

/** Layout rounds to pixels, so content that fits can measure up to this many points taller. */
const ROUNDING_TOLERANCE = 1;

/** Returns whether a scroll view's content is taller than the view, and the props that measure it. */
export const useScrollOverflow = (): [
  boolean,
  Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>,
] => {
  const [viewportSize, onLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  return [
    viewportSize !== null &&
      contentHeight > viewportSize.height + ROUNDING_TOLERANCE,
    {
      onLayout,
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  ];
};
