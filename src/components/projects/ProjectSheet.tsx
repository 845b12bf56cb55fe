import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteProject } from '@/actions/deleteProject';
import { assignProject } from '@/actions/travelers';
import { useActionContext } from '@/hooks/useActionContext';
import { useTask } from '@/hooks/useTask';
import { useTravelerName } from '@/hooks/useTravelerName';
import { formatFileTitle } from '@/i18n/formatFileTitle';
import type { Project } from '@/types/project';
import type { TravelerProfile } from '@/types/traveler';

import { BottomSheet } from '../BottomSheet';
import { Card } from '../Card';
import { DeleteDialog } from '../DeleteDialog';
import { ListRow } from '../ListRow';

export type ProjectSheetView = 'menu' | 'move' | 'delete';

interface ProjectSheetProps {
  project: Project;
  travelerName: string;
  travelers: TravelerProfile[];
  initialView: ProjectSheetView;
  onClose: () => void;
}

/** Moves `project` to another traveler, or deletes it. */
export const ProjectSheet = ({
  project,
  travelerName,
  travelers,
  initialView,
  onClose,
}: ProjectSheetProps): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  const task = useTask();
  const getTravelerName = useTravelerName();
  const [view, setView] = useState(initialView);
  const title = formatFileTitle(t, travelerName, project.kind);

  const moveProject = (travelerId: string | null): void => {
    onClose();
    task.runTask('move', () => assignProject(context, project.id, travelerId));
  };

  switch (view) {
    case 'delete':
      return (
        <DeleteDialog
          title={t('home.deleteTitle')}
          message={t('home.deleteBody', { title })}
          onConfirm={() =>
            task.runTask('delete', () => deleteProject(context, project.id))
          }
          onDismiss={onClose}
        />
      );
    case 'move':
      return (
        <BottomSheet title={t('travelers.moveTitle')} onClose={onClose}>
          <Card>
            {travelers
              .filter(({ id }) => id !== project.travelerId)
              .map((traveler) => (
                <ListRow
                  key={traveler.id}
                  icon="account-outline"
                  title={getTravelerName(traveler)}
                  trailingIcon={null}
                  onPress={() => moveProject(traveler.id)}
                />
              ))}
            <ListRow
              icon="account-plus-outline"
              color="primary"
              title={t('travelers.new')}
              trailingIcon={null}
              onPress={() => moveProject(null)}
            />
          </Card>
        </BottomSheet>
      );
    case 'menu':
      return (
        <BottomSheet title={title} onClose={onClose}>
          <Card>
            <ListRow
              icon="account-arrow-right-outline"
              title={t('travelers.move')}
              onPress={() => setView('move')}
            />
            <ListRow
              icon="trash-can-outline"
              color="error"
              title={t('editor.deleteProject')}
              trailingIcon={null}
              onPress={() => setView('delete')}
            />
          </Card>
        </BottomSheet>
      );
  }
};
