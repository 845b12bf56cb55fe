import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface MessageStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The action buttons. */
  children?: ReactNode;
}

/** An empty, denied or error state that fills the screen. */
export const MessageState = ({
  icon,
  title,
  message,
  children,
}: MessageStateProps): ReactNode => {
  useAnnouncement(title);
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View className="mb-2 size-20 items-center justify-center rounded-full bg-primaryContainer">
        <AppIcon name={icon} size={36} color="primary" />
      </View>
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="muted" isCentered>
        {message}
      </AppText>
      <View className="mt-4 w-full gap-2">{children}</View>
    </View>
  );
};
