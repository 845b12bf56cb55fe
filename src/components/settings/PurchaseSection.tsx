import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntitlement } from '@/hooks/useStores';
import { useUnlock } from '@/hooks/useUnlock';

import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { OutcomeNotice } from '../paywall/OutcomeNotice';
import { Section } from '../Section';

export const PurchaseSection = (): ReactNode => {
  const { t } = useTranslation();
  const { unlocked } = useEntitlement();
  const { openRequest, outcome, startRequest } = useUnlock();
  return (
    <Section title={t('settings.purchase')}>
      <Card>
        {unlocked ? (
          <ListRow
            icon="check-decagram"
            color="primary"
            title={t('paywall.unlockedTitle')}
          />
        ) : (
          <ListRow
            icon="lock-open-outline"
            title={t('paywall.title')}
            onPress={() => router.navigate('/paywall')}
          />
        )}
        <ListRow
          icon="restore"
          title={t('paywall.restore')}
          trailingIcon={null}
          isBusy={openRequest !== null}
          onPress={() => startRequest('restore')}
        />
      </Card>
      {outcome && <OutcomeNotice outcome={outcome} />}
    </Section>
  );
};
