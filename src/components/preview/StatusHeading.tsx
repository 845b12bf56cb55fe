import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLargeText } from '@/hooks/useLargeText';

import { AppText } from '../AppText';

interface StatusHeadingProps {
  icon: ReactNode;
  title: string;
  detail: string;
}

/** The icon, title and explanation at the top of a verdict card. Screen readers announce it. */
export const StatusHeading = ({
  icon,
  title,
  detail,
}: StatusHeadingProps): ReactNode => {
  const isLargeText = useLargeText();
  useAnnouncement(`${title}. ${detail}`);
  return (
    <View className={isLargeText ? 'shrink gap-1' : 'shrink flex-row gap-3'}>
      <View className="size-7 items-center justify-center">{icon}</View>
      <View className="shrink">
        <AppText variant="label" role="heading">
          {title}
        </AppText>
        <AppText variant="detail">{detail}</AppText>
      </View>
    </View>
  );
};
