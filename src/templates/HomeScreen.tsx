import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteProject } from '@/actions/deleteProject';
import { deleteExpiredTemporaryFiles } from '@/actions/startApp';
import { DeleteDialog } from '@/components/DeleteDialog';
import { FailureToast } from '@/components/FailureToast';
import { EmptyProjects } from '@/components/projects/EmptyProjects';
import { HomeHeader } from '@/components/projects/HomeHeader';
import { ProjectRow } from '@/components/projects/ProjectRow';
import { Screen } from '@/components/Screen';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useActionContext } from '@/hooks/useActionContext';
import { useProjectList } from '@/hooks/useStores';
import { useTask } from '@/hooks/useTask';

export const HomeScreen = (): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  const projects = useProjectList();
  const task = useTask();
  const [deletionId, setDeletionId] = useState<string | null>(null);

  useFocusEffect(
    useCallback(() => deleteExpiredTemporaryFiles(context), [context]),
  );

  const toast = <FailureToast task={task} />;
  const header = (
    <HomeHeader
      projects={projects}
      onDismissDisclaimer={() =>
        task.runTask('autosave', () =>
          context.settings.setDisclaimerDismissed(true),
        )
      }
    />
  );

  return (
    <>
      {projects.length === 0 ? (
        <Screen toast={toast}>
          {header}
          <EmptyProjects />
        </Screen>
      ) : (
        <ScreenFrame toast={toast}>
          <FlashList
            data={projects}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <ProjectRow
                project={item}
                isFirst={index === 0}
                isLast={index === projects.length - 1}
                onRequestDelete={setDeletionId}
              />
            )}
            ListHeaderComponent={header}
            contentContainerStyle={{ paddingBottom: 16 }}
            // The default would hide a new project above the visible rows.
            maintainVisibleContentPosition={{ disabled: true }}
          />
        </ScreenFrame>
      )}
      <DeleteDialog
        isVisible={deletionId !== null}
        title={t('home.deleteTitle')}
        onConfirm={() =>
          deletionId &&
          task.runTask('delete', () => deleteProject(context, deletionId))
        }
        onDismiss={() => setDeletionId(null)}
      />
    </>
  );
};
