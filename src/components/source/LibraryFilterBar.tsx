import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LibraryFilter } from '@/hooks/useLibraryPhotos';

import { ActionButton } from '../ActionButton';

export type FilterField = keyof LibraryFilter;

interface LibraryFilterBarProps {
  filter: LibraryFilter;
  /** Limited access lists no albums. */
  hasAlbums: boolean;
  onOpen: (field: FilterField) => void;
}

export const LibraryFilterBar = ({
  filter,
  hasAlbums,
  onOpen,
}: LibraryFilterBarProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2 px-4 pb-2">
      {hasAlbums && (
        <ActionButton
          variant="tonal"
          icon="image-album"
          label={filter.album?.title ?? t('library.allAlbums')}
          onPress={() => onOpen('album')}
        />
      )}
      <ActionButton
        variant="tonal"
        icon="calendar-month-outline"
        label={filter.year?.toString() ?? t('library.allYears')}
        onPress={() => onOpen('year')}
      />
    </View>
  );
};
