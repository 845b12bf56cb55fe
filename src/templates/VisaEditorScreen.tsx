import type { SkImage } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EditorLayout } from '@/components/editor/EditorLayout';
import { IconControl } from '@/components/IconControl';
import { ImageViewport } from '@/components/ImageViewport';
import { CropCanvas } from '@/components/visa/CropCanvas';
import { FramingStatus } from '@/components/visa/FramingStatus';
import { RotationDial } from '@/components/visa/RotationDial';
import { getSourceSize } from '@/helpers/project';
import { NEUTRAL_STEP } from '@/hooks/useCropGesture';
import { useEditorSession } from '@/hooks/useEditorSession';
import { applyVisaGesture } from '@/imaging/visa/visaCrop';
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
  const { adjust, animateTo, detection } = session;
  const sourceSize = useMemo(() => getSourceSize(project), [project]);

  const zoomBy = (scaleFactor: number): void =>
    animateTo(
      applyVisaGesture(adjust.get(), sourceSize, {
        ...NEUTRAL_STEP,
        scaleFactor,
      }),
    );

  return (
    <EditorLayout
      project={project}
      session={session}
      canPreview={detection.status !== 'pending'}
    >
      <ImageViewport>
        {(viewportSize) => (
          <CropCanvas
            image={image}
            sourceSize={sourceSize}
            viewportSize={viewportSize}
            animatedAdjust={session}
          />
        )}
      </ImageViewport>
      <FramingStatus
        adjust={adjust}
        sourceSize={sourceSize}
        detection={detection}
      />
      <View className="flex-row items-end gap-3 px-4 pb-2">
        <IconControl
          icon="magnify-minus-outline"
          container="surface"
          label={t('visaEditor.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <RotationDial sourceSize={sourceSize} animatedAdjust={session} />
        <IconControl
          icon="magnify-plus-outline"
          container="surface"
          label={t('visaEditor.zoomIn')}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </View>
    </EditorLayout>
  );
};
