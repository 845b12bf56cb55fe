import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionContext } from '@/hooks/useActionContext';
import { useAppToast } from '@/hooks/useAppToast';
import { isAwaitingApproval } from '@/stores/entitlement.store';

/** Shows the app's toast when a pending purchase is approved. The paywall has its own confirmation. */
export const ApprovalToast = (): null => {
  const { t } = useTranslation();
  const { entitlement } = useActionContext();
  const showToast = useAppToast();
  const pathname = usePathname();

  const reportApproval = useEffectEvent(() =>
    showToast(
      pathname === '/paywall'
        ? null
        : { tone: 'success', message: t('paywall.unlockedTitle') },
    ),
  );

  useEffect(
    () =>
      entitlement.subscribe((state, previousState) => {
        if (state.unlock.unlocked && isAwaitingApproval(previousState))
          reportApproval();
      }),
    [entitlement],
  );

  return null;
};
