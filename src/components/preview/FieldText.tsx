import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';

import { AppText } from '../AppText';

interface FieldTextProps {
  label: string;
  value: string;
}

/** A passport field's label and value, side by side unless the text is large. */
export const FieldText = ({ label, value }: FieldTextProps): ReactNode => {
  const isLargeText = useLargeText();
  return (
    <View className={isLargeText ? 'flex-1' : 'flex-1 flex-row items-baseline'}>
      <View className={isLargeText ? '' : 'w-32 pr-2'}>
        <AppText variant="detail" color="muted">
          {label}
        </AppText>
      </View>
      <AppText variant="label">{value}</AppText>
    </View>
  );
};
