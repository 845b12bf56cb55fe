import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OVERLAY_COLORS } from '@/theme/tokens';
import type { LibraryPhoto } from '@/types/services';

import { Touchable } from '../Touchable';

interface PhotoCellProps {
  photo: LibraryPhoto;
  index: number;
  onPress: () => void;
}

export const PhotoCell = ({
  photo,
  index,
  onPress,
}: PhotoCellProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Touchable
      borderless
      testID={`photo-${photo.id}`}
      role="button"
      aria-label={t('library.photo', { position: index + 1 })}
      rippleColor={OVERLAY_COLORS.strokeShadow}
      onPress={onPress}
      style={{ margin: 1 }}
    >
      <View aria-hidden className="aspect-square bg-raised">
        <Image
          source={{ uri: photo.uri }}
          recyclingKey={photo.id}
          cachePolicy="memory"
          style={{ flex: 1 }}
        />
      </View>
    </Touchable>
  );
};
