import type { SkImage } from '@shopify/react-native-skia';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EditorLayout } from '@/components/editor/EditorLayout';
import { EditorStatus } from '@/components/editor/EditorStatus';
import {
  getDetectionStatus,
  type StatusContent,
} from '@/components/editor/status';
import { IconControl } from '@/components/IconControl';
import { BrightnessSlider } from '@/components/passport/BrightnessSlider';
import { PageCanvas } from '@/components/passport/PageCanvas';
import {
  getCornerStatus,
  getPageStatus,
} from '@/components/passport/pageStatus';
import { getSourceSize } from '@/helpers/project';
import { useEditorSession } from '@/hooks/useEditorSession';
import { useLiveValue } from '@/hooks/useLiveValue';
import { getCornerProblem } from '@/imaging/passport/corners';
import { getPageProblems } from '@/imaging/passport/pageProblems';
import { getSizeCorners } from '@/imaging/passport/quad';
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
  const { adjust, animateAdjust, detection, isLocked } = session;
  const sourceSize = useMemo(() => getSourceSize(project), [project]);
  const [isWholePhotoVisible, setIsWholePhotoVisible] = useState(false);
  const isDetected = detection.status === 'done';
  const hasFailed = detection.status === 'failed';
  const page = isDetected ? detection.page : null;
  const visibleArea = useMemo(
    () =>
      page && !isWholePhotoVisible ? page.corners : getSizeCorners(sourceSize),
    [page, isWholePhotoVisible, sourceSize],
  );

  const { cornerProblem, problems } = useLiveValue(() => {
    'worklet';
    const currentAdjust = adjust.get();
    const problem = getCornerProblem(currentAdjust.corners);
    return {
      cornerProblem: problem,
      // A problem's region changes on every frame of a drag, and the chips do not use it.
      problems:
        isDetected && !problem
          ? getPageProblems(currentAdjust, sourceSize, page).map(
              ({ warning, remedy }) => ({ warning, remedy }),
            )
          : null,
    };
  });

  const getStatus = (): StatusContent => {
    if (cornerProblem && !isLocked) return getCornerStatus(t, cornerProblem);
    return problems
      ? getPageStatus(t, problems)
      : getDetectionStatus(t, 'passport', hasFailed);
  };

  const rotateClockwise = (): void => {
    const currentAdjust = adjust.get();
    animateAdjust({
      ...currentAdjust,
      quarterTurns: ((currentAdjust.quarterTurns + 1) % 4) as QuarterTurns,
    });
  };

  return (
    <EditorLayout
      project={project}
      session={session}
      canPreview={!cornerProblem}
      renderCanvas={(viewportSize) => (
        <PageCanvas
          image={image}
          sourceSize={sourceSize}
          viewportSize={viewportSize}
          visibleArea={visibleArea}
          session={session}
        />
      )}
    >
      <EditorStatus
        status={getStatus()}
        onRetry={hasFailed ? session.retryDetection : undefined}
      />
      <View className="flex-row flex-wrap items-center justify-center gap-x-3 gap-y-2 px-4 pb-2">
        <IconControl
          icon="rotate-right"
          container="surface"
          label={t('editor.rotate')}
          isDisabled={isLocked}
          onPress={rotateClockwise}
        />
        <IconControl
          icon={isWholePhotoVisible ? 'magnify-scan' : 'magnify-minus-outline'}
          container="surface"
          label={
            isWholePhotoVisible
              ? t('passportEditor.zoomToPage')
              : t('passportEditor.showWholePhoto')
          }
          isDisabled={!page}
          onPress={() => setIsWholePhotoVisible(!isWholePhotoVisible)}
        />
        <BrightnessSlider adjust={adjust} isDisabled={isLocked} />
      </View>
    </EditorLayout>
  );
};
