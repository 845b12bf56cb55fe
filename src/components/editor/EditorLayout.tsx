import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { openRetake } from '@/hooks/navigation';
import type { EditorSession } from '@/hooks/useEditorSession';
import { useLargeText } from '@/hooks/useLargeText';
import type { Size } from '@/types/geometry';
import type { Project } from '@/types/project';

import { ActionButton } from '../ActionButton';
import { ButtonRow } from '../ButtonRow';
import { FailureToast } from '../FailureToast';
import { ImageViewport } from '../ImageViewport';
import { ScreenFrame } from '../ScreenFrame';
import { BusyOverlay } from './BusyOverlay';
import { EditorHeader } from './EditorHeader';

/** A fraction of the window's height. At 568 points it leaves half of the window to the panel. */
const MIN_VIEWPORT_FRACTION = 0.34;

interface EditorLayoutProps {
  project: Project;
  session: Pick<
    EditorSession<Project>,
    'isLocked' | 'task' | 'resetAdjust' | 'saveAndPreview'
  >;
  /** False when the adjustment cannot be rendered. */
  canPreview?: boolean;
  renderCanvas: (viewportSize: Size) => ReactNode;
  /** The chips and controls below the viewport. */
  children: ReactNode;
}

/**
 * The viewport is pinned outside the scroll view. A swipe therefore either edits or scrolls, and
 * the image stays visible while a control changes it.
 */
export const EditorLayout = ({
  project,
  session: { isLocked, task, resetAdjust, saveAndPreview },
  canPreview = true,
  renderCanvas,
  children,
}: EditorLayoutProps): ReactNode => {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const panelRef = useRef<ScrollView>(null);
  const buttons = (
    <View className="px-4 pb-4 pt-2">
      <ButtonRow>
        <ActionButton
          variant="tonal"
          label={t('common.retake')}
          onPress={() => openRetake(project)}
        />
        <ActionButton
          label={t('common.preview')}
          isDisabled={isLocked || !canPreview}
          onPress={saveAndPreview}
        />
      </ButtonRow>
    </View>
  );

  return (
    <ScreenFrame
      toast={<FailureToast task={task} />}
      footer={!isLargeText && buttons}
    >
      <EditorHeader
        title={t(`kind.${project.kind}`)}
        canReset={!isLocked}
        onReset={resetAdjust}
      />
      <ImageViewport minHeightFraction={MIN_VIEWPORT_FRACTION}>
        {(viewportSize) => (
          <>
            {renderCanvas(viewportSize)}
            {isLocked && <BusyOverlay />}
          </>
        )}
      </ImageViewport>
      <ScrollView
        testID="editor-panel"
        ref={panelRef}
        persistentScrollbar
        onLayout={() => panelRef.current?.flashScrollIndicators()}
        alwaysBounceVertical={false}
        className="shrink grow-0"
      >
        {children}
        {isLargeText && buttons}
      </ScrollView>
    </ScreenFrame>
  );
};
