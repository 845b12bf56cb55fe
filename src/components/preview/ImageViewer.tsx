import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useZoomGesture } from '@/hooks/useZoomGesture';
import { fitRect } from '@/imaging/guideFrame';

import { IconControl } from '../IconControl';
import { ThemeScope } from '../ThemeScope';

interface ImageViewerProps {
  uri: string;
  aspect: number;
  label: string;
  onClose: () => void;
}

/** Shows a file full screen. The native modal prevents a drag from starting the stack's back swipe. */
export const ImageViewer = ({
  uri,
  aspect,
  label,
  onClose,
}: ImageViewerProps): ReactNode => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const viewportSize = useWindowDimensions();
  const { width, height } = fitRect(aspect, viewportSize);
  const [gesture, zoomStyle] = useZoomGesture({ width, height }, viewportSize);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <ThemeScope scheme="dark">
          <GestureDetector gesture={gesture}>
            <View
              testID="image-viewer"
              collapsable={false}
              className="flex-1 items-center justify-center overflow-hidden bg-background"
            >
              <Animated.View
                testID="zoomed-image"
                style={[{ width, height, pointerEvents: 'none' }, zoomStyle]}
              >
                <Image
                  accessible
                  accessibilityLabel={label}
                  source={{ uri }}
                  cachePolicy="memory"
                  allowDownscaling={false}
                  style={StyleSheet.absoluteFill}
                />
              </Animated.View>
            </View>
          </GestureDetector>
          <View className="absolute left-3" style={{ top: insets.top + 4 }}>
            <IconControl
              icon="close"
              container="raised"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
};
