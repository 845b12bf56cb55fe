import { useIsFocused } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportRequest } from '@/actions/importPhoto';
import { AppText } from '@/components/AppText';
import { CountdownBadge } from '@/components/camera/CountdownBadge';
import { Shutter } from '@/components/camera/Shutter';
import { TimerControl } from '@/components/camera/TimerControl';
import { ViewfinderOverlay } from '@/components/camera/ViewfinderOverlay';
import { FailureToast } from '@/components/FailureToast';
import { IconControl } from '@/components/IconControl';
import { ImageViewport } from '@/components/ImageViewport';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ImportOverlay } from '@/components/source/ImportOverlay';
import { switchImportScreen } from '@/hooks/navigation';
import { useActionContext } from '@/hooks/useActionContext';
import { useCameraSettings } from '@/hooks/useCameraSettings';
import { useCountdown } from '@/hooks/useCountdown';
import { useFileTitle } from '@/hooks/useFileTitle';
import { useLargeText } from '@/hooks/useLargeText';
import { usePhotoCapture } from '@/hooks/usePhotoCapture';
import { usePhotoImport } from '@/hooks/usePhotoImport';
import type { Task } from '@/hooks/useTask';
import { fitRect, VIEWFINDER_ASPECT } from '@/imaging/guideFrame';
import type { Size } from '@/types/geometry';
import type { ViewfinderHandle } from '@/types/services';
import type { TimerDelay } from '@/types/settings';

interface CaptureScreenProps {
  request: ImportRequest;
  task: Task;
  onUnavailable: () => void;
}

/** The camera screen while the permission is granted and the camera has not failed. */
export const CaptureScreen = ({
  request,
  task,
  onUnavailable,
}: CaptureScreenProps): ReactNode => {
  const { t } = useTranslation();
  const { camera } = useActionContext().services;
  const { kind } = request;
  const isLargeText = useLargeText();
  const isFocused = useIsFocused();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const title = useFileTitle(request);
  const { facing, timerDelay, toggleFacing, changeTimerDelay } =
    useCameraSettings(kind, task);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const startImport = usePhotoImport(request, task);
  const capturePhoto = usePhotoCapture(viewfinderRef, onUnavailable);

  const { secondsLeft, startCountdown, cancelCountdown } = useCountdown(() =>
    startImport(capturePhoto),
  );
  const isImporting = task.busyOperation === 'import';
  const isLocked = isImporting || secondsLeft !== null;

  const handleShutterPress = (): void => {
    if (secondsLeft !== null) cancelCountdown();
    else if (timerDelay > 0) startCountdown(timerDelay);
    else startImport(capturePhoto);
  };

  const handleSwitchPress = (): void => {
    setIsReady(false);
    toggleFacing();
  };

  const handleTimerChange = (nextDelay: TimerDelay): void => {
    cancelCountdown();
    changeTimerDelay(nextDelay);
  };

  const hint = (
    <View className="px-4 py-3">
      <AppText variant="detail" isCentered>
        {t(`camera.${kind}Hint`)}
      </AppText>
    </View>
  );

  const renderViewfinder = (viewportSize: Size): ReactNode => {
    const bounds = fitRect(VIEWFINDER_ASPECT, viewportSize);
    return (
      <View className="absolute overflow-hidden bg-surface" style={bounds}>
        {/* Unmounting releases the camera. */}
        {isFocused && (
          <camera.Viewfinder
            ref={viewfinderRef}
            facing={facing}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            onError={onUnavailable}
          />
        )}
        <ViewfinderOverlay kind={kind} size={bounds} />
        {secondsLeft !== null && <CountdownBadge secondsLeft={secondsLeft} />}
      </View>
    );
  };

  return (
    <>
      <Screen
        header={
          <ScreenHeader title={title} navigationAction="close">
            {kind === 'visa' && (
              <TimerControl seconds={timerDelay} onChange={handleTimerChange} />
            )}
          </ScreenHeader>
        }
        toast={<FailureToast task={task} />}
      >
        <ImageViewport>{renderViewfinder}</ImageViewport>
        {!isLargeText && hint}
        <View className="flex-row items-center justify-between px-10 pb-5 pt-2">
          <IconControl
            icon="image-multiple-outline"
            container="raised"
            label={t('source.chooseFromLibrary')}
            isDisabled={isLocked}
            onPress={() => switchImportScreen('/library', request)}
          />
          <Shutter
            isCountingDown={secondsLeft !== null}
            isDisabled={!isReady || isImporting}
            onPress={handleShutterPress}
          />
          {kind === 'visa' ? (
            <IconControl
              icon="camera-flip-outline"
              container="raised"
              label={t('camera.switch')}
              isDisabled={isLocked}
              onPress={handleSwitchPress}
            />
          ) : (
            <IconControl
              icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
              color={isTorchOn ? 'onPrimary' : 'text'}
              container={isTorchOn ? 'primary' : 'raised'}
              label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
        {/* At large text the hint would push the shutter away from the viewfinder. */}
        {isLargeText && hint}
      </Screen>
      <ImportOverlay task={task} />
    </>
  );
};
