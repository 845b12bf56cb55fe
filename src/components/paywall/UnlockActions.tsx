import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getUnlockPrice } from '@/actions/purchaseUnlock';
import { goBack } from '@/hooks/navigation';
import { useActionContext } from '@/hooks/useActionContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { UnlockController } from '@/hooks/useUnlock';

import { ActionButton } from '../ActionButton';
import { ButtonRow } from '../ButtonRow';
import { OutcomeNotice } from './OutcomeNotice';

interface UnlockActionsProps {
  unlock: UnlockController;
}

/** The paywall's footer: the store's last outcome and the three buttons. */
export const UnlockActions = ({ unlock }: UnlockActionsProps): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  const price = useAsyncValue(
    useCallback(() => getUnlockPrice(context), [context]),
    'getUnlockPrice',
  );
  const { openRequest, isPending, outcome, clearOutcome, startRequest } =
    unlock;
  const displayedOutcome =
    outcome ?? (price.status === 'failed' ? 'unavailable' : null);

  const purchaseProps = {
    isBusy: openRequest === 'purchase',
    isDisabled: openRequest === 'restore',
    onPress: () => startRequest('purchase'),
  };

  const retryPrice = (): void => {
    clearOutcome();
    price.retry();
  };

  const renderMainButton = (): ReactNode => {
    // The App Store does not report a refused request, so it must be possible to send another.
    if (isPending) {
      return (
        <ActionButton
          {...purchaseProps}
          variant="text"
          label={t('paywall.askAgain')}
        />
      );
    }
    if (price.status === 'loading') {
      return (
        <ActionButton
          {...purchaseProps}
          isBusy
          label={t('paywall.loadingPrice')}
        />
      );
    }
    if (price.status === 'failed') {
      return (
        <ActionButton
          label={t('common.retry')}
          isDisabled={openRequest !== null}
          onPress={retryPrice}
        />
      );
    }
    return (
      <ActionButton
        {...purchaseProps}
        label={t('paywall.unlockFor', { price: price.value })}
      />
    );
  };

  return (
    <>
      {displayedOutcome && <OutcomeNotice outcome={displayedOutcome} />}
      {renderMainButton()}
      <ButtonRow>
        <ActionButton
          variant="text"
          label={t('paywall.restore')}
          isBusy={openRequest === 'restore'}
          isDisabled={openRequest === 'purchase'}
          onPress={() => startRequest('restore')}
        />
        <ActionButton
          variant="muted"
          label={t('paywall.notNow')}
          onPress={goBack}
        />
      </ButtonRow>
    </>
  );
};
