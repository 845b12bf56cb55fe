import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';

import { ActionButton } from '../ActionButton';
import { DeleteDialog } from '../DeleteDialog';
import { MessageState } from '../MessageState';

interface UnreadableSourceProps {
  error: unknown;
  onDelete: () => void;
}

export const UnreadableSource = ({
  error,
  onDelete,
}: UnreadableSourceProps): ReactNode => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <MessageState
      icon="image-broken-variant"
      title={t('editor.errorTitle')}
      message={getErrorMessage({ operation: 'open', error })}
    >
      <ActionButton
        variant="tonal"
        icon="trash-can-outline"
        label={t('editor.deleteProject')}
        onPress={() => setIsConfirming(true)}
      />
      <DeleteDialog
        isVisible={isConfirming}
        title={t('home.deleteTitle')}
        onConfirm={onDelete}
        onDismiss={() => setIsConfirming(false)}
      />
    </MessageState>
  );
};
