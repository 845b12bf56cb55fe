import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { usePressGuard } from '@/hooks/usePressGuard';
import { usePalette } from '@/hooks/useTheme';
import { RADII } from '@/theme/tokens';

import { AppText } from './AppText';

interface AppDialogProps {
  role: 'dialog' | 'alertdialog';
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Open while mounted. It centers itself above the keyboard, and scrolls when it is taller. */
export const AppDialog = ({
  role,
  title,
  onDismiss,
  children,
}: AppDialogProps): ReactNode => {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        {/* The modal is positioned absolutely, so it would ignore its parent's padding. */}
        <View className="flex-1">
          <Modal
            visible
            onDismiss={usePressGuard(onDismiss)}
            overlayAccessibilityLabel={t('common.close')}
            style={{ padding: 16 }}
            contentContainerStyle={{
              maxHeight: '100%',
              borderRadius: RADII.card,
              borderWidth: 1,
              borderColor: palette.raised,
              backgroundColor: palette.surface,
            }}
          >
            <ScrollView
              role={role}
              aria-label={title}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
            >
              <View className="gap-4 p-5">
                <AppText variant="title" role="heading">
                  {title}
                </AppText>
                {children}
              </View>
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
};
