import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isPermissionGranted } from '@/actions/permissions';
import { ActionButton } from '@/components/ActionButton';
import { FailureToast } from '@/components/FailureToast';
import { LoadingState } from '@/components/LoadingState';
import { MessageState } from '@/components/MessageState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ImportOverlay } from '@/components/source/ImportOverlay';
import {
  type FilterField,
  LibraryFilterBar,
} from '@/components/source/LibraryFilterBar';
import { LibraryFilterSheet } from '@/components/source/LibraryFilterSheet';
import { OpenSettingsButton } from '@/components/source/OpenSettingsButton';
import { switchImportScreen, useImportRequest } from '@/hooks/navigation';
import { useActionContext } from '@/hooks/useActionContext';
import type { LibraryFilter } from '@/hooks/useLibraryPhotos';
import { useRequiredPermission } from '@/hooks/usePermission';
import { usePhotoImport } from '@/hooks/usePhotoImport';
import { useTask } from '@/hooks/useTask';

import { PhotoGridScreen } from './PhotoGridScreen';

export const LibraryScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { photoLibrary, filePicker } = useActionContext().services;
  const request = useImportRequest();
  const task = useTask();
  const permission = useRequiredPermission(photoLibrary, task);
  const startImport = usePhotoImport(request, task);
  const [filter, setFilter] = useState<LibraryFilter>({
    album: null,
    year: null,
  });
  const [openFilterField, setOpenFilterField] = useState<FilterField | null>(
    null,
  );

  const header = (
    <ScreenHeader title={t('library.title')}>
      <ActionButton
        variant="text"
        label={t('library.browseFiles')}
        onPress={() => startImport(filePicker.pickImage)}
      />
    </ScreenHeader>
  );

  return (
    <>
      {permission && isPermissionGranted(permission) ? (
        <PhotoGridScreen
          key={`${filter.album?.id}/${filter.year}`}
          header={
            <>
              {header}
              <LibraryFilterBar
                filter={filter}
                hasAlbums={permission === 'granted'}
                onOpen={setOpenFilterField}
              />
            </>
          }
          filter={filter}
          isLimited={permission === 'limited'}
          task={task}
          onSelect={(photo) => startImport(async () => photo)}
          onTakePhoto={() => switchImportScreen('/camera', request)}
        />
      ) : (
        <Screen header={header} toast={<FailureToast task={task} />}>
          {permission || task.failure ? (
            <MessageState
              icon="image-lock-outline"
              title={t('library.deniedTitle')}
              message={t('source.libraryDenied')}
            >
              <OpenSettingsButton task={task} />
            </MessageState>
          ) : (
            <LoadingState message={t('library.loading')} />
          )}
        </Screen>
      )}
      {openFilterField && (
        <LibraryFilterSheet
          field={openFilterField}
          filter={filter}
          onChange={setFilter}
          onClose={() => setOpenFilterField(null)}
        />
      )}
      <ImportOverlay task={task} />
    </>
  );
};
