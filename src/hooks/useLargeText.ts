import { useWindowDimensions } from 'react-native';

/** Text is large when the window's width, divided by the font scale, is under this many points. */
const MIN_TEXT_WIDTH = 290;

/** Returns whether rows must stack and pinned bars must scroll with the content. */
export const useLargeText = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TEXT_WIDTH;
};
