import { type ReactNode, use } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppToastContext } from '@/hooks/useAppToast';

import { AppToast } from './AppToast';

interface ScreenFrameProps {
  toast?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The background, safe area and toast slot of every screen. List screens use it directly. */
export const ScreenFrame = ({
  toast,
  footer,
  children,
}: ScreenFrameProps): ReactNode => {
  const { top, bottom } = useSafeAreaInsets();
  const appToast = use(AppToastContext);
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <View className="flex-1">{children}</View>
      {/* At the largest text sizes a toast is taller than the screen. */}
      <ScrollView
        alwaysBounceVertical={false}
        style={{ flexGrow: 0, flexShrink: 0, maxHeight: '40%' }}
      >
        {appToast && <AppToast {...appToast} />}
        {toast}
      </ScrollView>
      {footer}
    </View>
  );
};
