import { type ReactNode } from 'react';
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
import { useEditorInput } from '@/hooks/useEditorInput';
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
  const input = useEditorInput(projectId);

  if (input.status === 'loaded') {
    const { project, image } = input;
    return project.kind === 'visa' ? (
      <VisaEditorScreen project={project} image={image} />
    ) : (
      <PassportEditorScreen project={project} image={image} />
    );
  }
  const { kind } = getProject(context, projectId);
  return (
    <Screen
      header={<ScreenHeader title={t(`kind.${kind}`)} />}
      toast={<FailureToast task={task} />}
    >
      {input.status === 'loading' ? (
        <LoadingState message={t('editor.opening')} />
      ) : (
        <UnreadableSource
          kind={kind}
          error={input.error}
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

/** Opens the editor of the project's kind, and remounts it when the source is replaced. */
export const EditorScreen = (): ReactNode => {
  const projectId = useProjectId();
  const task = useTask();
  const sourcePath = useStore(
    useActionContext().projects,
    (projects) => projects[projectId]?.sourcePath,
  );
  // The record is deleted before its files, and `NotFoundScreen` must not render in between.
  if (!sourcePath && task.busyOperation === 'delete') return null;
  return sourcePath ? (
    <SourceLoader key={sourcePath} projectId={projectId} task={task} />
  ) : (
    <NotFoundScreen />
  );
};
