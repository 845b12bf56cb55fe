import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFreeExportsLeft } from '@/actions/freeExports';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconControl } from '@/components/IconControl';
import { ListRow } from '@/components/ListRow';
import { PaywallArtwork } from '@/components/paywall/PaywallArtwork';
import { UnlockActions } from '@/components/paywall/UnlockActions';
import { Screen } from '@/components/Screen';
import { goBack } from '@/hooks/navigation';
import { useLargeText } from '@/hooks/useLargeText';
import { useSettings } from '@/hooks/useStores';
import { useUnlock } from '@/hooks/useUnlock';

const BENEFITS = [
  { name: 'everyone', icon: 'account-group' },
  { name: 'exportAll', icon: 'folder-zip-outline' },
  { name: 'payOnce', icon: 'tag-outline' },
] as const;

/** The paywall while the app is locked. */
export const UnlockOfferScreen = (): ReactNode => {
  const { t } = useTranslation();
  const freeExportsLeft = getFreeExportsLeft(useSettings());
  // A change of the text size remounts the footer, which must not lose the outcome.
  const unlock = useUnlock();
  // At large text Not now is below the fold.
  const header = useLargeText() && (
    <View className="p-1">
      <IconControl icon="close" label={t('common.close')} onPress={goBack} />
    </View>
  );

  return (
    <Screen header={header} footer={<UnlockActions unlock={unlock} />}>
      <View className="grow justify-center gap-4 px-4 pb-2 pt-4">
        <PaywallArtwork />
        <View className="gap-1">
          <AppText variant="display" role="heading" isCentered>
            {t('paywall.title')}
          </AppText>
          <AppText variant="detail" color="muted" isCentered>
            {freeExportsLeft > 0
              ? t('paywall.savesLeft', { count: freeExportsLeft })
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
