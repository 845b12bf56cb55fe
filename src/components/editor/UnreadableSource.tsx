import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ProjectKind } from '@/types/project';

import { ActionButton } from '../ActionButton';
import { DeleteDialog } from '../DeleteDialog';
import { MessageState } from '../MessageState';

interface UnreadableSourceProps {
  kind: ProjectKind;
  error: unknown;
  onDelete: () => void;
}

export const UnreadableSource = ({
  kind,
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
      {isConfirming && (
        <DeleteDialog
          title={t('home.deleteTitle')}
          message={t('home.deleteBody', { title: t(`kind.${kind}`) })}
          onConfirm={onDelete}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </MessageState>
  );
};
