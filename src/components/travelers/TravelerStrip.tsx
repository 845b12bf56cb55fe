import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTravelerState, type TravelerState } from '@/helpers/readiness';
import { openSourcePicker } from '@/hooks/navigation';
import { useToday } from '@/hooks/useToday';
import { useTravelerName } from '@/hooks/useTravelerName';
import type { ColorName } from '@/theme/tokens';
import type { TravelerProfile } from '@/types/traveler';

import { AppIcon, type IconName } from '../AppIcon';
import { StripItem } from './StripItem';
import { TravelerAvatar } from './TravelerAvatar';

const STATE_BADGES: Record<
  TravelerState,
  { name: IconName; color: ColorName }
> = {
  attention: { name: 'alert-circle', color: 'warning' },
  unfinished: { name: 'pencil-circle', color: 'muted' },
  unchecked: { name: 'help-circle', color: 'muted' },
  ready: { name: 'check-circle', color: 'primary' },
};

interface TravelerStripProps {
  travelers: TravelerProfile[];
  selectedId: string;
  onSelect: (travelerId: string) => void;
}

export const TravelerStrip = ({
  travelers,
  selectedId,
  onSelect,
}: TravelerStripProps): ReactNode => {
  const { t } = useTranslation();
  const getName = useTravelerName();
  const today = useToday();
  const list = useRef<FlashListRef<TravelerProfile>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const selectedIndex = travelers.findIndex(({ id }) => id === selectedId);

  useEffect(() => {
    if (!isLoaded) return;
    void list.current?.scrollToIndex({
      index: selectedIndex,
      viewPosition: 0.5,
    });
  }, [isLoaded, selectedIndex]);

  const renderTraveler = (traveler: TravelerProfile): ReactNode => {
    const state = getTravelerState(traveler, today);
    return (
      <StripItem
        role="radio"
        aria-checked={traveler.id === selectedId}
        aria-label={`${getName(traveler)}, ${t(`travelers.state.${state}`)}`}
        label={getName(traveler)}
        onPress={() => onSelect(traveler.id)}
      >
        <TravelerAvatar traveler={traveler} />
        <View className="absolute -bottom-1 -right-1 rounded-full bg-background">
          <AppIcon {...STATE_BADGES[state]} />
        </View>
      </StripItem>
    );
  };

  const addButton = (
    <StripItem
      role="button"
      aria-label={t('travelers.addLabel')}
      label={t('travelers.add')}
      onPress={() => openSourcePicker({ kind: 'visa' })}
    >
      <View className="size-14 items-center justify-center rounded-full bg-raised">
        <AppIcon name="plus" />
      </View>
    </StripItem>
  );

  return (
    <View role="radiogroup" aria-label={t('travelers.title')}>
      <FlashList
        ref={list}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={travelers}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <>{renderTraveler(item)}</>}
        ListFooterComponent={addButton}
        contentContainerStyle={{ paddingHorizontal: 12 }}
        onLoad={() => setIsLoaded(true)}
      />
    </View>
  );
};
