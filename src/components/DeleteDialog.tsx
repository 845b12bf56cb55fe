import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from './ActionButton';
import { AppDialog } from './AppDialog';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';

interface DeleteDialogProps {
  title: string;
  /** Names what is deleted. */
  message: string;
  onConfirm: () => void;
  onDismiss: () => void;
}

export const DeleteDialog = ({
  title,
  message,
  onConfirm,
  onDismiss,
}: DeleteDialogProps): ReactNode => {
  const { t } = useTranslation();
  const confirmDeletion = (): void => {
    onDismiss();
    onConfirm();
  };

  return (
    <AppDialog role="alertdialog" title={title} onDismiss={onDismiss}>
      <View className="gap-2">
        <AppText>{message}</AppText>
        <AppText variant="detail" color="muted">
          {t('deleteDialog.final')}
        </AppText>
      </View>
      <ButtonRow>
        <ActionButton
          variant="tonal"
          label={t('common.cancel')}
          onPress={onDismiss}
        />
        <ActionButton
          variant="destructive"
          label={t('common.delete')}
          onPress={confirmDeletion}
        />
      </ButtonRow>
    </AppDialog>
  );
};
