import type { SkImage } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EditorLayout } from '@/components/editor/EditorLayout';
import { IconControl } from '@/components/IconControl';
import { ImageViewport } from '@/components/ImageViewport';
import { BrightnessSlider } from '@/components/passport/BrightnessSlider';
import { PageCanvas } from '@/components/passport/PageCanvas';
import { PageStatus } from '@/components/passport/PageStatus';
import { getSourceSize } from '@/helpers/project';
import { useEditorSession } from '@/hooks/useEditorSession';
import { useLiveWarnings } from '@/hooks/useLiveWarnings';
import { getCornerProblem } from '@/imaging/passport/corners';
import { getPageWarnings } from '@/imaging/passport/pageWarnings';
import type { QuarterTurns } from '@/types/passport';
import type { PassportProject } from '@/types/project';

interface PassportEditorScreenProps {
  project: PassportProject;
  image: SkImage;
}

export const PassportEditorScreen = ({
  project,
  image,
}: PassportEditorScreenProps): ReactNode => {
  const { t } = useTranslation();
  const session = useEditorSession(project);
  const { adjust, animateTo, detection } = session;
  const sourceSize = useMemo(() => getSourceSize(project), [project]);

  const cornerProblems = useLiveWarnings(() => {
    'worklet';
    const problem = getCornerProblem(adjust.get().corners);
    return problem && [problem];
  });
  const warnings = useLiveWarnings(() => {
    'worklet';
    return detection.status === 'done'
      ? getPageWarnings(adjust.get(), sourceSize, detection.page)
      : null;
  });

  const rotateClockwise = (): void => {
    const current = adjust.get();
    animateTo({
      ...current,
      quarterTurns: ((current.quarterTurns + 1) % 4) as QuarterTurns,
    });
  };

  return (
    <EditorLayout
      project={project}
      session={session}
      canPreview={detection.status !== 'pending' && cornerProblems === null}
    >
      <ImageViewport>
        {(viewportSize) => (
          <PageCanvas
            image={image}
            sourceSize={sourceSize}
            viewportSize={viewportSize}
            animatedAdjust={session}
          />
        )}
      </ImageViewport>
      <PageStatus cornerProblem={cornerProblems?.[0]} warnings={warnings} />
      <View className="flex-row items-center gap-4 px-4 pb-2">
        <IconControl
          icon="rotate-right"
          container="surface"
          label={t('passportEditor.rotate')}
          onPress={rotateClockwise}
        />
        <BrightnessSlider
          adjust={adjust}
          initialBrightness={project.adjust.brightness}
        />
      </View>
    </EditorLayout>
  );
};
