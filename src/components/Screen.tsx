import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { useScrollOverflow } from '@/hooks/useScrollOverflow';

import { ScreenFrame } from './ScreenFrame';

interface ScreenProps {
  header?: ReactNode;
  toast?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen. Its header and footer are pinned, except at large text sizes. */
export const Screen = ({
  header,
  toast,
  footer,
  children,
}: ScreenProps): ReactNode => {
  const isLargeText = useLargeText();
  const [isScrollable, overflowProps] = useScrollOverflow();
  const bottomBar = footer && (
    <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>
  );

  return (
    <ScreenFrame toast={toast} footer={!isLargeText && bottomBar}>
      {!isLargeText && header}
      <ScrollView
        {...overflowProps}
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        {isLargeText && header}
        {children}
        {isLargeText && bottomBar}
      </ScrollView>
      {isScrollable && footer && !isLargeText && (
        <View className="absolute inset-x-0 bottom-0 h-px bg-raised" />
      )}
    </ScreenFrame>
  );
};
