import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { type AppToastMessage, useAppToast } from '@/hooks/useAppToast';

import { Toast } from './Toast';

const SUCCESS_DURATION_MS = 6000;

/** Shows the app's toast on the focused screen. Only a success times out. */
export const AppToast = ({ tone, message }: AppToastMessage): ReactNode => {
  const { t } = useTranslation();
  const showToast = useAppToast();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || tone !== 'success') return undefined;
    const timeout = setTimeout(() => showToast(null), SUCCESS_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isFocused, tone, message, showToast]);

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
