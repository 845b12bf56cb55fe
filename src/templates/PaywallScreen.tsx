import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/components/MessageState';
import { Screen } from '@/components/Screen';
import { goBack } from '@/hooks/navigation';
import { useEntitlement } from '@/hooks/useStores';

import { UnlockOfferScreen } from './UnlockOfferScreen';

/** How long the confirmation is displayed before the blocked export resumes. */
const CONFIRMATION_DURATION_MS = 1400;

export const PaywallScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { unlocked } = useEntitlement();

  useFocusEffect(
    useCallback(() => {
      if (!unlocked) return undefined;
      const timeout = setTimeout(goBack, CONFIRMATION_DURATION_MS);
      return () => clearTimeout(timeout);
    }, [unlocked]),
  );

  if (!unlocked) return <UnlockOfferScreen />;
  return (
    <Screen>
      <MessageState
        icon="check-decagram"
        title={t('paywall.unlockedTitle')}
        message={t('paywall.unlockedBody')}
      />
    </Screen>
  );
};
