import { Easing } from 'react-native-reanimated';

/** The one transition. Reanimated skips it when the system asks for reduced motion. */
export const TRANSITION = { duration: 280, easing: Easing.out(Easing.cubic) };
