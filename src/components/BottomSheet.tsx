import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { usePressGuard } from '@/hooks/usePressGuard';
import { useScrollOverflow } from '@/hooks/useScrollOverflow';
import { usePalette } from '@/hooks/useTheme';
import { TRANSITION } from '@/theme/motion';
import { MIN_TOUCH_TARGET, OVERLAY_COLORS, RADII } from '@/theme/tokens';

import { AppText } from './AppText';

/** The thresholds at which a drag calls `onClose`, in points and in points per second. */
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;
const DRAG_SLOP = 10;
const ENTRANCE_OFFSET = 160;

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel that fits its content, and scrolls when that is taller. Render it after the `Screen`. */
export const BottomSheet = ({
  title,
  onClose,
  children,
}: BottomSheetProps): ReactNode => {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [isScrollable, overflowProps] = useScrollOverflow();
  const offsetY = useSharedValue(ENTRANCE_OFFSET);

  useEffect(() => offsetY.set(withTiming(0, TRANSITION)), [offsetY]);

  // A covered sheet, such as one below the paywall, must not handle `hardwareBackPress`.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onClose();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onClose]),
  );

  // While `isScrollable`, the gesture's hit area is only the handle.
  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_SLOP)
    .hitSlop(isScrollable ? { top: 0, height: MIN_TOUCH_TARGET } : 0)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)
        scheduleOnRN(onClose);
      else offsetY.set(withTiming(0, TRANSITION));
    });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));

  return (
    <View
      aria-modal
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="absolute inset-0 justify-end"
      style={{ paddingTop: insets.top + MIN_TOUCH_TARGET }}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={usePressGuard(onClose)}
        onAccessibilityTap={onClose}
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: OVERLAY_COLORS.scrim },
        ]}
      />
      <GestureDetector gesture={dragGesture}>
        <Animated.View
          style={[
            styles.panel,
            {
              backgroundColor: palette.background,
              borderColor: palette.raised,
            },
            dragStyle,
          ]}
        >
          <View className="my-3 h-1 w-9 self-center rounded-full bg-muted opacity-50" />
          <ScrollView
            scrollEnabled={isScrollable}
            {...overflowProps}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + 16 },
            ]}
          >
            <AppText
              variant="title"
              role="heading"
              style={{ paddingHorizontal: 4 }}
            >
              {title}
            </AppText>
            {children}
          </ScrollView>
        </Animated.View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  content: { gap: 16, paddingHorizontal: 16, paddingTop: 4 },
});
