import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticsService } from '@/types/services';

/** These view haptics need no VIBRATE permission and exist on every supported API level. */
const ANDROID_HAPTICS = {
  shutter: Haptics.AndroidHaptics.Virtual_Key,
  selection: Haptics.AndroidHaptics.Clock_Tick,
  success: Haptics.AndroidHaptics.Context_Click,
};

const IOS_HAPTICS = {
  shutter: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const hapticsService: HapticsService = {
  playFeedback: (kind) => {
    if (Platform.OS === 'android') {
      void Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[kind]);
    } else {
      void IOS_HAPTICS[kind]();
    }
  },
};
