import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ButtonRowProps {
  children: ReactNode;
}

/** A row of buttons that wraps when their labels exceed its width. */
export const ButtonRow = ({ children }: ButtonRowProps): ReactNode => (
  <View className="flex-row flex-wrap justify-around gap-x-3 gap-y-2">
    {children}
  </View>
);
