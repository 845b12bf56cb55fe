import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isPermissionGranted } from '@/actions/permissions';
import { BottomSheet } from '@/components/BottomSheet';
import { Card } from '@/components/Card';
import { FailureNotice } from '@/components/FailureNotice';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ImportOverlay } from '@/components/source/ImportOverlay';
import { OpenSettingsButton } from '@/components/source/OpenSettingsButton';
import { PhotoExamples } from '@/components/source/PhotoExamples';
import { PhotoTips } from '@/components/source/PhotoTips';
import { RetakeCostNotice } from '@/components/source/RetakeCostNotice';
import {
  goBack,
  switchImportScreen,
  useImportRequest,
} from '@/hooks/navigation';
import { useActionContext } from '@/hooks/useActionContext';
import { useFileTitle } from '@/hooks/useFileTitle';
import { useLargeText } from '@/hooks/useLargeText';
import { usePermission } from '@/hooks/usePermission';
import { usePhotoImport } from '@/hooks/usePhotoImport';
import { useShortWindow } from '@/hooks/useShortWindow';
import { useTask } from '@/hooks/useTask';

export const SourcePickerScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { camera, photoLibrary, filePicker } = useActionContext().services;
  const request = useImportRequest();
  const title = useFileTitle(request);
  const isLargeText = useLargeText();
  const isShortWindow = useShortWindow();
  const task = useTask();
  const startImport = usePhotoImport(request, task);
  const permissions = {
    camera: usePermission(camera, task),
    library: usePermission(photoLibrary, task),
  };
  const deniedSources = (['camera', 'library'] as const).filter(
    (source) => permissions[source].status === 'denied',
  );

  const openSource = (source: keyof typeof permissions): void =>
    task.runExclusive('permission', async () => {
      if (isPermissionGranted(await permissions[source].requestPermission()))
        switchImportScreen(`/${source}`, request);
    });

  // With large text or on a short screen, the tips would push both sources out of view.
  const areTipsFirst = !isLargeText && !isShortWindow;
  const tips = deniedSources.length === 0 && (
    <>
      <PhotoExamples kind={request.kind} />
      <PhotoTips kind={request.kind} />
    </>
  );

  return (
    <>
      <BottomSheet title={title} onClose={goBack}>
        {request.retakeId && <RetakeCostNotice projectId={request.retakeId} />}
        {areTipsFirst && tips}
        {deniedSources.length > 0 && (
          <Notice
            tone="warning"
            message={deniedSources
              .map((source) => t(`source.${source}Denied`))
              .join('\n\n')}
          >
            <OpenSettingsButton task={task} />
          </Notice>
        )}
        <FailureNotice task={task} />
        <Card>
          <ListRow
            isProminent
            icon="camera-outline"
            title={t('source.takePhoto')}
            subtitle={t('source.takePhotoHint')}
            onPress={() => openSource('camera')}
          />
          <ListRow
            isProminent
            icon="image-multiple-outline"
            title={t('source.chooseFromLibrary')}
            subtitle={t('source.chooseFromLibraryHint')}
            onPress={() => openSource('library')}
          />
          {deniedSources.includes('library') && (
            <ListRow
              isProminent
              icon="folder-outline"
              title={t('library.browseFiles')}
              onPress={() => startImport(filePicker.pickImage)}
            />
          )}
        </Card>
        {!areTipsFirst && tips}
      </BottomSheet>
      <ImportOverlay task={task} />
    </>
  );
};
