import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openRetake } from '@/hooks/navigation';
import type { EditorSession } from '@/hooks/useEditorSession';
import type { Project } from '@/types/project';

import { ActionButton } from '../ActionButton';
import { ButtonRow } from '../ButtonRow';
import { FailureToast } from '../FailureToast';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

interface EditorLayoutProps {
  project: Project;
  session: Pick<
    EditorSession<Project>,
    'task' | 'resetAdjust' | 'saveAndPreview'
  >;
  canPreview: boolean;
  children: ReactNode;
}

export const EditorLayout = ({
  project,
  session,
  canPreview,
  children,
}: EditorLayoutProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader title={t(`kind.${project.kind}`)}>
          <ActionButton
            variant="text"
            icon="restore"
            label={t('common.reset')}
            onPress={session.resetAdjust}
          />
        </ScreenHeader>
      }
      toast={<FailureToast task={session.task} />}
      footer={
        <ButtonRow>
          <ActionButton
            variant="tonal"
            label={t('common.retake')}
            onPress={() => openRetake(project)}
          />
          <ActionButton
            icon="eye-outline"
            label={t('common.preview')}
            isDisabled={!canPreview}
            onPress={session.saveAndPreview}
          />
        </ButtonRow>
      }
    >
      {children}
    </Screen>
  );
};
