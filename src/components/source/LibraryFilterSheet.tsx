import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { createRange } from '@/helpers/math';
import { useActionContext } from '@/hooks/useActionContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { LibraryFilter } from '@/hooks/useLibraryPhotos';
import { useToday } from '@/hooks/useToday';

import { BottomSheet } from '../BottomSheet';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Spinner } from '../Spinner';
import type { FilterField } from './LibraryFilterBar';

/** The number of years listed, which is a passport's longest validity. */
const YEAR_COUNT = 10;

interface FilterOptionProps {
  title: string;
  isSelected: boolean;
  onPress: () => void;
}

const FilterOption = ({
  title,
  isSelected,
  onPress,
}: FilterOptionProps): ReactNode => (
  <ListRow
    icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
    color={isSelected ? 'primary' : 'text'}
    title={title}
    trailingIcon={null}
    onPress={onPress}
  />
);

interface OptionListProps {
  filter: LibraryFilter;
  onSelect: (filter: LibraryFilter) => void;
}

const AlbumOptions = ({ filter, onSelect }: OptionListProps): ReactNode => {
  const { t } = useTranslation();
  const { photoLibrary } = useActionContext().services;
  const albums = useAsyncValue(
    useCallback(() => photoLibrary.listAlbums(), [photoLibrary]),
    'listAlbums',
  );
  if (albums.status === 'loading') return <Spinner />;
  return (
    <>
      {albums.status === 'failed' && (
        <Notice tone="error" message={t('library.albumsError')} />
      )}
      <Card>
        {[null, ...(albums.status === 'loaded' ? albums.value : [])].map(
          (album) => (
            <FilterOption
              key={album?.id ?? 'all'}
              title={album?.title ?? t('library.allAlbums')}
              isSelected={album?.id === filter.album?.id}
              onPress={() => onSelect({ ...filter, album })}
            />
          ),
        )}
      </Card>
    </>
  );
};

const YearOptions = ({ filter, onSelect }: OptionListProps): ReactNode => {
  const { t } = useTranslation();
  const previousYear = useToday().getFullYear() - 1;
  const years = createRange(YEAR_COUNT).map((offset) => previousYear - offset);
  return (
    <Card>
      {[null, ...years].map((year) => (
        <FilterOption
          key={year ?? 'all'}
          title={year?.toString() ?? t('library.allYears')}
          isSelected={year === filter.year}
          onPress={() => onSelect({ ...filter, year })}
        />
      ))}
    </Card>
  );
};

interface LibraryFilterSheetProps {
  field: FilterField;
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
  onClose: () => void;
}

export const LibraryFilterSheet = ({
  field,
  filter,
  onChange,
  onClose,
}: LibraryFilterSheetProps): ReactNode => {
  const { t } = useTranslation();
  const OptionList = field === 'album' ? AlbumOptions : YearOptions;
  return (
    <BottomSheet title={t(`library.choose.${field}`)} onClose={onClose}>
      <OptionList
        filter={filter}
        onSelect={(nextFilter) => {
          onChange(nextFilter);
          onClose();
        }}
      />
    </BottomSheet>
  );
};
