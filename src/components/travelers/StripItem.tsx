import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const MAX_LINE_COUNT = 6;

interface StripItemProps extends Pick<
  ViewProps,
  'role' | 'aria-label' | 'aria-checked' | 'children'
> {
  label: string;
  width: number;
  onPress: () => void;
}

/** A circular image above a label that wraps. */
export const StripItem = ({
  label,
  width,
  children,
  ...pressableProps
}: StripItemProps): ReactNode => {
  const isSelected = pressableProps['aria-checked'];
  return (
    <Touchable
      borderless
      {...pressableProps}
      style={{ borderRadius: RADII.button }}
    >
      <View className="items-center gap-0.5 px-0.5 py-1" style={{ width }}>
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
