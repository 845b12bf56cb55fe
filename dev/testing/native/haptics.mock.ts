/** expo-haptics 57.0.3, on Android 7 and without the VIBRATE permission. */
import { IS_IOS } from './disk';
import { createState } from './state';

export const { AndroidHaptics, ImpactFeedbackStyle, NotificationFeedbackType } =
  jest.requireActual('expo-haptics');

const API_24_HAPTICS = [
  'clock-tick',
  'context-click',
  'keyboard-tap',
  'long-press',
  'virtual-key',
];

export const haptics = createState(() => ({ playCount: 0 }));

const triggerVibration = async (): Promise<void> => {
  if (!IS_IOS) throw new Error('Requires VIBRATE permission');
  haptics.playCount += 1;
};

export const impactAsync = triggerVibration;
export const notificationAsync = triggerVibration;
export const selectionAsync = triggerVibration;

export const performAndroidHapticsAsync = async (type: string) => {
  if (IS_IOS) return;
  if (!API_24_HAPTICS.includes(type)) throw new Error(`Unsupported: ${type}`);
  haptics.playCount += 1;
};
