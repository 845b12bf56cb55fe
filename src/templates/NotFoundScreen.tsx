import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { MessageState } from '@/components/MessageState';
import { Screen } from '@/components/Screen';
import { goHome } from '@/hooks/navigation';

export const NotFoundScreen = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageState
        icon="file-question-outline"
        title={t('failure.notFoundTitle')}
        message={t('failure.notFoundBody')}
      >
        <ActionButton label={t('common.goHome')} onPress={goHome} />
      </MessageState>
    </Screen>
  );
};
