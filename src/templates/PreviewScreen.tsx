import { useIsFocused } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { renderProject } from '@/actions/renderProject';
import { ActionButton } from '@/components/ActionButton';
import { LoadingState } from '@/components/LoadingState';
import { MessageState } from '@/components/MessageState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { returnToEditor, useProjectId } from '@/hooks/navigation';
import { useActionContext } from '@/hooks/useActionContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFileTitle } from '@/hooks/useFileTitle';
import { useProject } from '@/hooks/useStores';
import type { Project } from '@/types/project';

import { NotFoundScreen } from './NotFoundScreen';
import { ProjectPreview } from './ProjectPreview';

interface OutputLoaderProps {
  project: Project;
}

const OutputLoader = ({ project }: OutputLoaderProps): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  const getErrorMessage = useErrorMessage();
  const title = useFileTitle(project);
  const { id } = project;
  const output = useAsyncValue(
    useCallback(() => renderProject(context, id), [context, id]),
    'render',
  );

  if (output.status === 'loaded')
    return (
      <ProjectPreview title={title} project={project} output={output.value} />
    );
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {output.status === 'loading' ? (
        <LoadingState message={t('preview.rendering')} />
      ) : (
        <MessageState
          icon="image-broken-variant"
          title={t('preview.errorTitle')}
          message={getErrorMessage({
            operation: 'render',
            error: output.error,
          })}
        >
          <ActionButton label={t('common.retry')} onPress={output.retry} />
          <ActionButton
            variant="text"
            label={t('preview.backToEdit')}
            onPress={() => returnToEditor(id)}
          />
        </MessageState>
      )}
    </Screen>
  );
};

export const PreviewScreen = (): ReactNode => {
  const project = useProject(useProjectId());
  const isFocused = useIsFocused();
  // A new revision is rendered only while Preview has focus, not during a retake that covers it.
  const [displayedRevision, setDisplayedRevision] = useState(project?.revision);
  if (isFocused && displayedRevision !== project?.revision)
    setDisplayedRevision(project?.revision);

  return project ? (
    <OutputLoader key={displayedRevision} project={project} />
  ) : (
    <NotFoundScreen />
  );
};
