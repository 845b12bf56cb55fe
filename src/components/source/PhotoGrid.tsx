import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActionContext } from '@/hooks/useActionContext';
import { useLargeText } from '@/hooks/useLargeText';
import { useLibraryPhotos } from '@/hooks/useLibraryPhotos';
import type { Task } from '@/hooks/useTask';
import type { LibraryPhoto } from '@/types/services';

import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { FailureToast } from '../FailureToast';
import { LoadingState } from '../LoadingState';
import { MessageState } from '../MessageState';
import { Screen } from '../Screen';
import { ScreenFrame } from '../ScreenFrame';
import { PhotoCell } from './PhotoCell';

const COLUMN_COUNT = 3;

interface PhotoGridProps {
  header: ReactNode;
  isLimited: boolean;
  task: Task;
  onSelect: (photo: LibraryPhoto) => void;
  onTakePhoto: () => void;
}

/** The library screen once access is allowed. */
export const PhotoGrid = ({
  header,
  isLimited,
  task,
  onSelect,
  onTakePhoto,
}: PhotoGridProps): ReactNode => {
  const { t } = useTranslation();
  const { photoLibrary } = useActionContext().services;
  const { status, photos, loadNextPage, reloadPhotos } = useLibraryPhotos();
  const isLargeText = useLargeText();
  const toast = <FailureToast task={task} />;

  const limitedBanner = isLimited && (
    <View className="mx-4 mb-3 items-start rounded-card bg-surface px-1 pt-4">
      <AppText variant="detail" color="muted" style={{ paddingHorizontal: 12 }}>
        {t('library.limited')}
      </AppText>
      <ActionButton
        variant="text"
        label={t('library.manageSelection')}
        onPress={() =>
          task.runTask('permission', () =>
            photoLibrary.manageSelection().then(reloadPhotos),
          )
        }
      />
    </View>
  );

  if (photos.length === 0 || status === 'failed') {
    return (
      <Screen header={header} toast={toast}>
        {limitedBanner}
        {status === 'loading' && (
          <LoadingState message={t('library.loading')} />
        )}
        {status === 'loaded' && (
          <MessageState
            icon="image-off-outline"
            title={t('library.emptyTitle')}
            message={t('library.emptyBody')}
          >
            <ActionButton
              icon="camera-outline"
              label={t('source.takePhoto')}
              onPress={onTakePhoto}
            />
          </MessageState>
        )}
        {status === 'failed' && (
          <MessageState
            icon="image-broken-variant"
            title={t('library.errorTitle')}
            message={t('library.errorBody')}
          >
            <ActionButton label={t('common.retry')} onPress={reloadPhotos} />
          </MessageState>
        )}
      </Screen>
    );
  }

  return (
    <ScreenFrame toast={toast}>
      {!isLargeText && header}
      <FlashList
        data={photos}
        numColumns={COLUMN_COUNT}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <PhotoCell
            photo={item}
            index={index}
            onPress={() => onSelect(item)}
          />
        )}
        ListHeaderComponent={
          <>
            {isLargeText && header}
            {limitedBanner}
          </>
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </ScreenFrame>
  );
};
