import { useIsFocused } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportRequest } from '@/actions/importPhoto';
import { switchImportScreen } from '@/hooks/navigation';
import { useActionContext } from '@/hooks/useActionContext';
import { useCountdown } from '@/hooks/useCountdown';
import { useLargeText } from '@/hooks/useLargeText';
import { usePhotoImport } from '@/hooks/usePhotoImport';
import type { Task } from '@/hooks/useTask';
import { fitRect, VIEWFINDER_ASPECT } from '@/imaging/guideFrame';
import type { Size } from '@/types/geometry';
import type {
  CameraFacing,
  PhotoSource,
  ViewfinderHandle,
} from '@/types/services';

import { AppText } from '../AppText';
import { FailureToast } from '../FailureToast';
import { IconControl } from '../IconControl';
import { ImageViewport } from '../ImageViewport';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ImportOverlay } from '../source/ImportOverlay';
import { CountdownBadge } from './CountdownBadge';
import { Shutter } from './Shutter';
import { TimerControl, type TimerDelay } from './TimerControl';
import { ViewfinderOverlay } from './ViewfinderOverlay';

interface CameraCaptureProps {
  request: ImportRequest;
  task: Task;
  onUnavailable: () => void;
}

/** The camera screen while the camera works. */
export const CameraCapture = ({
  request,
  task,
  onUnavailable,
}: CameraCaptureProps): ReactNode => {
  const { t } = useTranslation();
  const { camera, haptics } = useActionContext().services;
  const { kind } = request;
  const isLargeText = useLargeText();
  const isFocused = useIsFocused();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [facing, setFacing] = useState<CameraFacing>(
    kind === 'visa' ? 'front' : 'back',
  );
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [timerDelay, setTimerDelay] = useState<TimerDelay>(0);
  const importFrom = usePhotoImport(request, task);

  const capturePhoto = async (): Promise<PhotoSource | null> => {
    haptics.playFeedback('shutter');
    const photo = await viewfinder.current?.capturePhoto().catch(() => null);
    if (!photo) onUnavailable();
    return photo ?? null;
  };

  const { secondsLeft, startCountdown, cancelCountdown } = useCountdown(() =>
    importFrom(capturePhoto),
  );
  const isImporting = task.busyOperation === 'import';
  const isLocked = isImporting || secondsLeft !== null;

  const handleShutterPress = (): void => {
    if (secondsLeft !== null) cancelCountdown();
    else if (timerDelay > 0) startCountdown(timerDelay);
    else importFrom(capturePhoto);
  };

  const switchFacing = (): void => {
    setIsReady(false);
    setFacing(facing === 'front' ? 'back' : 'front');
  };

  const hint = (
    <AppText
      variant="detail"
      isCentered
      style={{ paddingHorizontal: 16, paddingVertical: 12 }}
    >
      {t(`camera.${kind}Hint`)}
    </AppText>
  );

  const renderViewfinder = (viewportSize: Size): ReactNode => {
    const bounds = fitRect(VIEWFINDER_ASPECT, viewportSize);
    return (
      <View className="absolute overflow-hidden bg-surface" style={bounds}>
        {/* Unmounting releases the camera, and a new key makes it report `onReady` again. */}
        {isFocused && (
          <camera.Viewfinder
            key={facing}
            ref={viewfinder}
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
          <ScreenHeader title={t(`kind.${kind}`)} leaveAction="close">
            {kind === 'visa' && (
              <TimerControl seconds={timerDelay} onChange={setTimerDelay} />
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
              onPress={switchFacing}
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
        {/* A long hint must not come between the picture and the shutter. */}
        {isLargeText && hint}
      </Screen>
      <ImportOverlay task={task} />
    </>
  );
};
