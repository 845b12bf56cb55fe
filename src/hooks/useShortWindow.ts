import { useWindowDimensions } from 'react-native';

/** In points. */
const MIN_REGULAR_HEIGHT = 720;

/** Returns whether the window is too short for a screen's main action to follow its images. */
export const useShortWindow = (): boolean =>
  useWindowDimensions().height < MIN_REGULAR_HEIGHT;
