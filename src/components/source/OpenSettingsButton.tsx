import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionContext } from '@/hooks/useActionContext';
import type { Task } from '@/hooks/useTask';

import { ActionButton } from '../ActionButton';

interface OpenSettingsButtonProps {
  task: Task;
}

export const OpenSettingsButton = ({
  task,
}: OpenSettingsButtonProps): ReactNode => {
  const { t } = useTranslation();
  const { linking } = useActionContext().services;
  return (
    <ActionButton
      label={t('common.openSettings')}
      onPress={() => task.runTask('link', () => linking.openSettings())}
    />
  );
};
