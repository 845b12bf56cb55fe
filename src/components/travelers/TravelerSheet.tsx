import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteTraveler } from '@/actions/travelers';
import { useActionContext } from '@/hooks/useActionContext';
import { useTask } from '@/hooks/useTask';
import { useTravelerName } from '@/hooks/useTravelerName';
import type { TravelerProfile } from '@/types/traveler';

import { BottomSheet } from '../BottomSheet';
import { Card } from '../Card';
import { DeleteDialog } from '../DeleteDialog';
import { ListRow } from '../ListRow';
import { ExportSheet } from './ExportSheet';
import { RenameDialog } from './RenameDialog';

type SheetView = 'menu' | 'rename' | 'export' | 'delete';

interface TravelerSheetProps {
  traveler: TravelerProfile;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Renames, exports or deletes `traveler`. */
export const TravelerSheet = ({
  traveler,
  onClose,
  onDeleted,
}: TravelerSheetProps): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  const task = useTask();
  const name = useTravelerName()(traveler);
  const [view, setView] = useState<SheetView>('menu');

  const confirmDeletion = (): void =>
    task.runTask('delete', () =>
      deleteTraveler(context, traveler.id).then(onDeleted),
    );

  switch (view) {
    case 'rename':
      return <RenameDialog traveler={traveler} onClose={onClose} />;
    case 'export':
      return <ExportSheet travelers={[traveler]} onClose={onClose} />;
    case 'delete':
      return (
        <DeleteDialog
          title={t('travelers.deleteTitle')}
          message={t('travelers.deleteBody', { name })}
          onConfirm={confirmDeletion}
          onDismiss={onClose}
        />
      );
    case 'menu':
      return (
        <BottomSheet title={name} onClose={onClose}>
          <Card>
            <ListRow
              icon="pencil-outline"
              title={t('travelers.rename')}
              onPress={() => setView('rename')}
            />
            {traveler.projects.length > 0 && (
              <ListRow
                icon="folder-zip-outline"
                title={t('travelers.export')}
                subtitle={t('travelers.exportHint')}
                onPress={() => setView('export')}
              />
            )}
            <ListRow
              icon="trash-can-outline"
              color="error"
              title={t('travelers.delete')}
              trailingIcon={null}
              onPress={() => setView('delete')}
            />
          </Card>
        </BottomSheet>
      );
  }
};
