import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import type { TravelerProfile } from '@/types/traveler';

import { KindCard } from './KindCard';

interface KindCardsProps {
  traveler?: TravelerProfile;
}

export const KindCards = ({ traveler }: KindCardsProps): ReactNode => (
  <View className={useLargeText() ? 'gap-3' : 'flex-row gap-3'}>
    <KindCard kind="visa" traveler={traveler} />
    <KindCard kind="passport" traveler={traveler} />
  </View>
);
