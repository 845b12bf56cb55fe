import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getProject } from '@/actions/context';
import { deleteProject } from '@/actions/deleteProject';
import { UnreadableSource } from '@/components/editor/UnreadableSource';
import { FailureToast } from '@/components/FailureToast';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { goHome, useProjectId } from '@/hooks/navigation';
import { useActionContext } from '@/hooks/useActionContext';
import { useSourceImage } from '@/hooks/useSourceImage';
import { type Task, useTask } from '@/hooks/useTask';

import { NotFoundScreen } from './NotFoundScreen';
import { PassportEditorScreen } from './PassportEditorScreen';
import { VisaEditorScreen } from './VisaEditorScreen';

interface SourceLoaderProps {
  projectId: string;
  task: Task;
}

const SourceLoader = ({ projectId, task }: SourceLoaderProps): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  // The editor owns the adjustment from here on, so its own autosaves cause no render.
  const [project] = useState(() => getProject(context, projectId));
  const image = useSourceImage(project);

  if (image.status === 'loaded') {
    return project.kind === 'visa' ? (
      <VisaEditorScreen project={project} image={image.value} />
    ) : (
      <PassportEditorScreen project={project} image={image.value} />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title={t(`kind.${project.kind}`)} />}
      toast={<FailureToast task={task} />}
    >
      {image.status === 'loading' ? (
        <LoadingState message={t('editor.opening')} />
      ) : (
        <UnreadableSource
          error={image.error}
          onDelete={() =>
            task.runExclusive('delete', () =>
              deleteProject(context, projectId).then(goHome),
            )
          }
        />
      )}
    </Screen>
  );
};

/** Opens the editor of the project's kind, and starts over when a retake replaces the source. */
export const EditorScreen = (): ReactNode => {
  const projectId = useProjectId();
  const task = useTask();
  const sourcePath = useStore(
    useActionContext().projects,
    (projects) => projects[projectId]?.sourcePath,
  );
  // The record goes before its files, and "not found" must not flash in between.
  if (!sourcePath && task.busyOperation === 'delete') return null;
  return sourcePath ? (
    <SourceLoader key={sourcePath} projectId={projectId} task={task} />
  ) : (
    <NotFoundScreen />
  );
};
