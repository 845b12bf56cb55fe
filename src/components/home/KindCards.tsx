import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { PROJECT_KINDS } from '@/types/project';
import type { TravelerProfile } from '@/types/traveler';

import { AppText } from '../AppText';
import { KindCard } from './KindCard';

interface KindCardsProps {
  traveler?: TravelerProfile;
}

/** The two cards. Without a traveler they show labeled examples. */
export const KindCards = ({ traveler }: KindCardsProps): ReactNode => {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  return (
    <View className={isLargeText ? 'gap-3' : 'flex-row gap-3'}>
      {PROJECT_KINDS.map((kind) => (
        <View key={kind} className={isLargeText ? '' : 'flex-1'}>
          {!traveler && (
            <View className="pointer-events-none z-10 -mb-3 self-center rounded-full bg-raised px-2.5 py-0.5">
              <AppText variant="caption" color="muted">
                {t('home.example')}
              </AppText>
            </View>
          )}
          <KindCard kind={kind} traveler={traveler} />
        </View>
      ))}
    </View>
  );
};
