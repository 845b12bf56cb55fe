import { FlashList } from '@shopify/flash-list';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import type { LibraryPhoto } from '@/types/services';

import { AppText } from '../AppText';
import { PhotoCell } from './PhotoCell';

const COLUMN_COUNT = 3;

type GridItem =
  | { type: 'month'; key: string; monthStartMs: number }
  | { type: 'photo'; key: string; photo: LibraryPhoto; index: number };

/** Inserts a heading before the first photo of each month. */
const createGridItems = (photos: LibraryPhoto[]): GridItem[] => {
  const items: GridItem[] = [];
  let monthStartMs = Infinity;
  photos.forEach((photo, index) => {
    if (photo.takenAt !== null && photo.takenAt < monthStartMs) {
      monthStartMs = startOfMonth(photo.takenAt).getTime();
      items.push({ type: 'month', key: `month-${monthStartMs}`, monthStartMs });
    }
    items.push({ type: 'photo', key: photo.id, photo, index });
  });
  return items;
};

interface PhotoGridProps {
  /** Newest first. */
  photos: LibraryPhoto[];
  header: ReactElement;
  onSelect: (photo: LibraryPhoto) => void;
  onEndReached: () => void;
}

export const PhotoGrid = ({
  photos,
  header,
  onSelect,
  onEndReached,
}: PhotoGridProps): ReactNode => {
  const language = useLanguage();
  const monthFormat = useMemo(
    () => new Intl.DateTimeFormat(language, { month: 'long', year: 'numeric' }),
    [language],
  );
  const items = useMemo(() => createGridItems(photos), [photos]);

  const renderItem = ({ item }: { item: GridItem }): ReactElement =>
    item.type === 'month' ? (
      <View className="px-4 pb-2 pt-4">
        <AppText variant="label" role="heading">
          {monthFormat.format(item.monthStartMs)}
        </AppText>
      </View>
    ) : (
      <PhotoCell
        photo={item.photo}
        index={item.index}
        onPress={() => onSelect(item.photo)}
      />
    );

  return (
    <FlashList
      data={items}
      numColumns={COLUMN_COUNT}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      overrideItemLayout={(layout, { type }) => {
        layout.span = type === 'month' ? COLUMN_COUNT : 1;
      }}
      renderItem={renderItem}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
};
