import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { usePalette } from '@/hooks/useTheme';
import { RADII } from '@/theme/tokens';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';

interface DeleteDialogProps {
  isVisible: boolean;
  title: string;
  onConfirm: () => void;
  onDismiss: () => void;
}

export const DeleteDialog = ({
  isVisible,
  title,
  onConfirm,
  onDismiss,
}: DeleteDialogProps): ReactNode => {
  const { t } = useTranslation();
  const palette = usePalette();
  const confirmDeletion = (): void => {
    onDismiss();
    onConfirm();
  };

  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={{ padding: 24 }}
        contentContainerStyle={{
          maxHeight: '100%',
          borderRadius: RADII.card,
          borderWidth: 1,
          borderColor: palette.raised,
          backgroundColor: palette.surface,
        }}
      >
        <ScrollView
          role="alertdialog"
          aria-label={title}
          alwaysBounceVertical={false}
          contentContainerStyle={{ padding: 20, gap: 8 }}
        >
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color="muted" style={{ marginBottom: 12 }}>
            {t('home.deleteBody')}
          </AppText>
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
        </ScrollView>
      </Modal>
    </Portal>
  );
};
