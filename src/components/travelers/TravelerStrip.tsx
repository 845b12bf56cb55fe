import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  type ScaledSize,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { clampValue } from '@/helpers/math';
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

const HORIZONTAL_PADDING = 12;
const MIN_ITEM_WIDTH = 72;

/** An upper estimate for a label at font scale 1, in points. */
const GLYPH_WIDTH = 10.5;
const MAX_WORD_LENGTH = 14;

/** A fraction of the window's width, which leaves the next item partly visible. */
const MAX_WIDTH_FRACTION = 0.8;

/** Returns one width for all `labels`, at which the longest word fits on a line. */
const getItemWidth = (
  labels: string[],
  { width, fontScale }: ScaledSize,
): number => {
  const wordLengths = labels
    .join(' ')
    .split(/[ -]/)
    .map(({ length }) => length);
  const wordLength = Math.min(Math.max(...wordLengths), MAX_WORD_LENGTH);
  return clampValue(
    wordLength * GLYPH_WIDTH * fontScale,
    MIN_ITEM_WIDTH,
    width * MAX_WIDTH_FRACTION,
  );
};

interface TravelerStripProps {
  travelers: TravelerProfile[];
  selectedId: string;
  onSelect: (travelerId: string) => void;
}

/** A `FlatList`, since a horizontal `FlashList` keeps its height when a name starts to wrap. */
export const TravelerStrip = ({
  travelers,
  selectedId,
  onSelect,
}: TravelerStripProps): ReactNode => {
  const { t } = useTranslation();
  const getTravelerName = useTravelerName();
  const today = useToday();
  const listRef = useRef<FlatList<TravelerProfile>>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const isMotionReduced = useReducedMotion();
  const windowSize = useWindowDimensions();
  const itemWidth = getItemWidth(travelers.map(getTravelerName), windowSize);
  const selectedIndex = travelers.findIndex(({ id }) => id === selectedId);

  useEffect(() => {
    if (contentWidth === 0) return;
    listRef.current?.scrollToIndex({
      index: selectedIndex,
      viewPosition: 0.5,
      animated: !isMotionReduced,
    });
  }, [contentWidth, isMotionReduced, selectedIndex]);

  const renderTraveler = (traveler: TravelerProfile): ReactElement => {
    const state = getTravelerState(traveler, today);
    return (
      <StripItem
        role="radio"
        aria-checked={traveler.id === selectedId}
        aria-label={`${getTravelerName(traveler)}, ${t(`travelers.state.${state}`)}`}
        label={getTravelerName(traveler)}
        width={itemWidth}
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
      width={getItemWidth([t('travelers.add')], windowSize)}
      onPress={() => openSourcePicker({ kind: 'visa' })}
    >
      <View className="size-14 items-center justify-center rounded-full bg-raised">
        <AppIcon name="plus" />
      </View>
    </StripItem>
  );

  return (
    <View role="radiogroup" aria-label={t('travelers.title')}>
      <FlatList
        ref={listRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={travelers}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderTraveler(item)}
        ListFooterComponent={addButton}
        contentContainerStyle={{ paddingHorizontal: HORIZONTAL_PADDING }}
        getItemLayout={(_, index) => ({
          index,
          length: itemWidth,
          offset: HORIZONTAL_PADDING + index * itemWidth,
        })}
        windowSize={3}
        onContentSizeChange={(width) => setContentWidth(Math.round(width))}
      />
    </View>
  );
};
