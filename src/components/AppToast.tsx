import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type AppToastMessage, useAppToast } from '@/hooks/useAppToast';

import { Toast } from './Toast';

/** Shows the app's toast on the focused screen. */
export const AppToast = ({ tone, message }: AppToastMessage): ReactNode => {
  const { t } = useTranslation();
  const showToast = useAppToast();
  const isFocused = useIsFocused();

  return (
    isFocused && (
      <Toast
        tone={tone}
        message={message}
        actionLabel={t('common.close')}
        onAction={() => showToast(null)}
      />
    )
  );
};
