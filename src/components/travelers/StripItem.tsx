import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

import { RADII } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** At font scale 1 it holds a word of twelve letters. */
const MAX_WIDTH = 108;

/** A fraction of the window's width, which leaves the next item partly visible. */
const MAX_WIDTH_FRACTION = 0.85;

const MAX_LINE_COUNT = 6;

interface StripItemProps extends Pick<
  ViewProps,
  'role' | 'aria-label' | 'aria-checked' | 'children'
> {
  label: string;
  onPress: () => void;
}

/** A round picture above a label that wraps. */
export const StripItem = ({
  label,
  children,
  ...pressableProps
}: StripItemProps): ReactNode => {
  const { width, fontScale } = useWindowDimensions();
  const isSelected = pressableProps['aria-checked'];
  const maxWidth = Math.min(MAX_WIDTH * fontScale, width * MAX_WIDTH_FRACTION);
  return (
    <Touchable
      borderless
      {...pressableProps}
      style={{ borderRadius: RADII.button }}
    >
      <View className="items-center gap-0.5 p-1" style={{ maxWidth }}>
        <View
          className={`rounded-full border-2 p-0.5 ${isSelected ? 'border-primary' : 'border-background'}`}
        >
          {children}
        </View>
        <AppText
          isCentered
          variant="caption"
          color={isSelected ? 'text' : 'muted'}
          numberOfLines={MAX_LINE_COUNT}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};
