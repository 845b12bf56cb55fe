import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFreeExportsLeft } from '@/actions/freeExports';
import { getUnlockPrice } from '@/actions/purchaseUnlock';
import { goBack } from '@/hooks/navigation';
import { useActionContext } from '@/hooks/useActionContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useSettings } from '@/hooks/useStores';
import { useUnlock } from '@/hooks/useUnlock';

import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Screen } from '../Screen';
import { OutcomeNotice } from './OutcomeNotice';
import { PaywallArtwork } from './PaywallArtwork';

const BENEFITS = [
  { name: 'unlimited', icon: 'infinity' },
  { name: 'everyone', icon: 'account-group' },
  { name: 'payOnce', icon: 'tag-outline' },
] as const;

/** The paywall while the app is locked. */
export const UnlockOffer = (): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  const price = useAsyncValue(
    useCallback(() => getUnlockPrice(context), [context]),
  );
  const { busyRequest, outcome, clearOutcome, startRequest } = useUnlock();
  const freeExportsLeft = getFreeExportsLeft(useSettings());
  const shownOutcome =
    outcome ?? (price.status === 'failed' ? 'unavailable' : null);

  const retryPrice = (): void => {
    clearOutcome();
    price.retry();
  };

  const footer = (
    <>
      {shownOutcome && <OutcomeNotice outcome={shownOutcome} />}
      {price.status === 'failed' ? (
        <ActionButton
          label={t('common.retry')}
          isDisabled={busyRequest !== null}
          onPress={retryPrice}
        />
      ) : (
        <ActionButton
          label={
            price.status === 'loaded'
              ? t('paywall.unlockFor', { price: price.value })
              : t('paywall.loadingPrice')
          }
          isBusy={price.status === 'loading' || busyRequest === 'purchase'}
          isDisabled={busyRequest === 'restore'}
          onPress={() => startRequest('purchase')}
        />
      )}
      <ButtonRow>
        <ActionButton
          variant="text"
          label={t('paywall.restore')}
          isBusy={busyRequest === 'restore'}
          isDisabled={busyRequest === 'purchase'}
          onPress={() => startRequest('restore')}
        />
        <ActionButton
          variant="quiet"
          label={t('paywall.notNow')}
          onPress={goBack}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen footer={footer}>
      <View className="grow justify-center py-4">
        <PaywallArtwork />
      </View>
      <View className="gap-4 px-4 pb-2">
        <View className="gap-1">
          <AppText variant="display" role="heading" isCentered>
            {t('paywall.title')}
          </AppText>
          <AppText variant="detail" color="muted" isCentered>
            {freeExportsLeft > 0
              ? t('freeSaves.left', { count: freeExportsLeft })
              : t('paywall.limitReached')}
          </AppText>
        </View>
        <Card>
          {BENEFITS.map(({ name, icon }) => (
            <ListRow
              key={name}
              isProminent
              icon={icon}
              title={t(`paywall.${name}`)}
              subtitle={t(`paywall.${name}Hint`)}
            />
          ))}
        </Card>
      </View>
    </Screen>
  );
};
