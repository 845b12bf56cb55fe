import { Easing } from 'react-native-reanimated';

/** The timing of every transition. Reanimated skips it under reduced motion. */
export const TRANSITION = { duration: 280, easing: Easing.out(Easing.cubic) };
