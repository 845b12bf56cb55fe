import type { SkImage } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EditorLayout } from '@/components/editor/EditorLayout';
import { EditorStatus } from '@/components/editor/EditorStatus';
import { IconControl } from '@/components/IconControl';
import { CropCanvas } from '@/components/visa/CropCanvas';
import { RotationDial } from '@/components/visa/RotationDial';
import { useFramingStatus } from '@/components/visa/useFramingStatus';
import { getSourceSize } from '@/helpers/project';
import { applyGestureStep } from '@/hooks/useCropGesture';
import { useEditorSession } from '@/hooks/useEditorSession';
import type { VisaProject } from '@/types/project';

/** Small enough that no press skips the head size range or the top margin band. */
const ZOOM_STEP = 1.06;

interface VisaEditorScreenProps {
  project: VisaProject;
  image: SkImage;
}

export const VisaEditorScreen = ({
  project,
  image,
}: VisaEditorScreenProps): ReactNode => {
  const { t } = useTranslation();
  const session = useEditorSession(project);
  const { adjust, animateAdjust, detection, isLocked } = session;
  const sourceSize = useMemo(() => getSourceSize(project), [project]);
  const status = useFramingStatus(session, sourceSize);

  const applyZoom = (scaleFactor: number): void =>
    animateAdjust(applyGestureStep(adjust.get(), sourceSize, { scaleFactor }));

  return (
    <EditorLayout
      project={project}
      session={session}
      renderCanvas={(viewportSize) => (
        <>
          <CropCanvas
            image={image}
            sourceSize={sourceSize}
            viewportSize={viewportSize}
            session={session}
            areGuidesEmphasized={status.pills.some(
              ({ tone }) => tone !== 'success',
            )}
          />
          <View className="absolute bottom-2 right-2">
            <IconControl
              icon="rotate-right"
              container="surface"
              label={t('editor.rotate')}
              isDisabled={isLocked}
              onPress={session.rotatePhoto}
            />
          </View>
        </>
      )}
    >
      <EditorStatus
        status={status}
        onRetry={
          detection.status === 'failed' ? session.retryDetection : undefined
        }
      />
      <View className="flex-row items-end gap-3 px-4 pb-2">
        <IconControl
          icon="magnify-minus-outline"
          container="surface"
          label={t('visaEditor.zoomOut')}
          isDisabled={isLocked}
          onPress={() => applyZoom(1 / ZOOM_STEP)}
        />
        <RotationDial sourceSize={sourceSize} session={session} />
        <IconControl
          icon="magnify-plus-outline"
          container="surface"
          label={t('visaEditor.zoomIn')}
          isDisabled={isLocked}
          onPress={() => applyZoom(ZOOM_STEP)}
        />
      </View>
    </EditorLayout>
  );
};
