import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons side by side, or one per line when their labels need the room. */
export const ButtonRow = ({ children }: ButtonRowProps): ReactNode => (
  <View className="flex-row flex-wrap justify-around gap-x-3 gap-y-2">
    {children}
  </View>
);
