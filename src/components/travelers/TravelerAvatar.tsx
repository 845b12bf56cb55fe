import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActionContext } from '@/hooks/useActionContext';
import type { TravelerProfile } from '@/types/traveler';

import { AppIcon } from '../AppIcon';

/** Centers the head of a 2:3 visa photo in a square. */
const HEAD_POSITION = { top: '30%', left: '50%' } as const;

interface TravelerAvatarProps {
  traveler: TravelerProfile;
}

/** The traveler's latest visa photo, over an icon that shows when there is none. */
export const TravelerAvatar = ({
  traveler,
}: TravelerAvatarProps): ReactNode => {
  const { fileSystem } = useActionContext().services;
  const path = traveler.latestProjects.visa?.thumbnailPath;
  return (
    <View
      aria-hidden
      className="size-14 items-center justify-center overflow-hidden rounded-full bg-raised"
    >
      <AppIcon name="account" size={32} color="muted" />
      {path && (
        <Image
          source={{ uri: fileSystem.getUri(path) }}
          recyclingKey={path}
          cachePolicy="memory"
          contentPosition={HEAD_POSITION}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};
