import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAllProjects } from '@/actions/deleteProject';
import { useActionContext } from '@/hooks/useActionContext';
import { useAppToast } from '@/hooks/useAppToast';
import { useTravelers } from '@/hooks/useStores';
import type { Task } from '@/hooks/useTask';

import { DeleteDialog } from '../DeleteDialog';
import { ListRow } from '../ListRow';

interface DeleteAllRowProps {
  task: Task;
}

/** Disabled while there is no traveler, project or unreadable record. */
export const DeleteAllRow = ({ task }: DeleteAllRowProps): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  const showToast = useAppToast();
  const isEmpty =
    useTravelers().length === 0 &&
    context.projects.getUnreadableIds().length === 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const isBusy = task.busyOperation === 'delete';

  const deleteAll = (): void =>
    task.runExclusive('delete', async () => {
      await deleteAllProjects(context);
      showToast({ tone: 'success', message: t('settings.deletedAll') });
    });

  if (isEmpty && !isBusy) {
    return (
      <ListRow
        icon="trash-can-outline"
        color="muted"
        title={t('settings.deleteAll')}
        subtitle={t('settings.nothingToDelete')}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="trash-can-outline"
        color="error"
        title={t('settings.deleteAll')}
        trailingIcon={null}
        isBusy={isBusy}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDialog
          title={t('settings.deleteAllTitle')}
          message={t('settings.deleteAllBody')}
          onConfirm={deleteAll}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
