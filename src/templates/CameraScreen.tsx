import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { FailureToast } from '@/components/FailureToast';
import { MessageState } from '@/components/MessageState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { OpenSettingsButton } from '@/components/source/OpenSettingsButton';
import { ThemeScope } from '@/components/ThemeScope';
import { switchImportScreen, useImportRequest } from '@/hooks/navigation';
import { useActionContext } from '@/hooks/useActionContext';
import { useFileTitle } from '@/hooks/useFileTitle';
import { useRequiredPermission } from '@/hooks/usePermission';
import { useTask } from '@/hooks/useTask';

import { CaptureScreen } from './CaptureScreen';

export const CameraScreen = (): ReactNode => {
  const { t } = useTranslation();
  const request = useImportRequest();
  const title = useFileTitle(request);
  const task = useTask();
  const permission = useRequiredPermission(
    useActionContext().services.camera,
    task,
  );
  const [hasFailed, setHasFailed] = useState(false);
  const isDenied = permission === 'denied';

  return (
    <ThemeScope scheme="dark">
      {permission === 'granted' && !hasFailed ? (
        <CaptureScreen
          request={request}
          task={task}
          onUnavailable={() => setHasFailed(true)}
        />
      ) : (
        <Screen
          header={<ScreenHeader title={title} navigationAction="close" />}
          toast={<FailureToast task={task} />}
        >
          {(hasFailed || isDenied) && (
            <MessageState
              icon="camera-off-outline"
              title={t('camera.unavailableTitle')}
              message={t(
                isDenied ? 'source.cameraDenied' : 'camera.unavailableBody',
              )}
            >
              {isDenied && <OpenSettingsButton task={task} />}
              <ActionButton
                variant={isDenied ? 'text' : 'filled'}
                label={t('source.chooseFromLibrary')}
                onPress={() => switchImportScreen('/library', request)}
              />
              {!isDenied && (
                <ActionButton
                  variant="text"
                  label={t('common.retry')}
                  onPress={() => setHasFailed(false)}
                />
              )}
            </MessageState>
          )}
        </Screen>
      )}
    </ThemeScope>
  );
};
