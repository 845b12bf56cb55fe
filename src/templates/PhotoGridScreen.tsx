import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { FailureToast } from '@/components/FailureToast';
import { LoadingState } from '@/components/LoadingState';
import { MessageState } from '@/components/MessageState';
import { Screen } from '@/components/Screen';
import { ScreenFrame } from '@/components/ScreenFrame';
import { PhotoGrid } from '@/components/source/PhotoGrid';
import { useActionContext } from '@/hooks/useActionContext';
import { useLargeText } from '@/hooks/useLargeText';
import { type LibraryFilter, useLibraryPhotos } from '@/hooks/useLibraryPhotos';
import type { Task } from '@/hooks/useTask';
import type { LibraryPhoto } from '@/types/services';

interface PhotoGridScreenProps {
  header: ReactNode;
  filter: LibraryFilter;
  isLimited: boolean;
  task: Task;
  onSelect: (photo: LibraryPhoto) => void;
  onTakePhoto: () => void;
}

/** The library screen once access is allowed. */
export const PhotoGridScreen = ({
  header,
  filter,
  isLimited,
  task,
  onSelect,
  onTakePhoto,
}: PhotoGridScreenProps): ReactNode => {
  const { t } = useTranslation();
  const { photoLibrary } = useActionContext().services;
  const { status, photos, loadNextPage, reloadPhotos } =
    useLibraryPhotos(filter);
  const isLargeText = useLargeText();
  const toast = <FailureToast task={task} />;

  const limitedBanner = isLimited && (
    <View className="mx-4 mb-3 items-start rounded-card bg-surface px-1 pt-4">
      <View className="px-3">
        <AppText variant="detail" color="muted">
          {t('library.limited')}
        </AppText>
      </View>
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
            message={t(
              filter.album || filter.year
                ? 'library.emptyFilterBody'
                : 'library.emptyBody',
            )}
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
      <PhotoGrid
        photos={photos}
        header={
          <>
            {isLargeText && header}
            {limitedBanner}
          </>
        }
        onSelect={onSelect}
        onEndReached={loadNextPage}
      />
    </ScreenFrame>
  );
};
