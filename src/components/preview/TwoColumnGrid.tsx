import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';

interface TwoColumnGridProps {
  children: ReactNode;
}

/** Collapses to one column at large text sizes. */
export const TwoColumnGrid = ({ children }: TwoColumnGridProps): ReactNode => {
  const cellWidth = useLargeText() ? 'w-full' : 'w-1/2 pr-2';
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {Children.toArray(children).map((child, index) => (
        <View key={index} className={cellWidth}>
          {child}
        </View>
      ))}
    </View>
  );
};
