import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export const Section = ({ title, children }: SectionProps): ReactNode => (
  <View className="gap-2">
    <AppText
      variant="detailLabel"
      color="muted"
      role="heading"
      style={{ paddingHorizontal: 4 }}
    >
      {title}
    </AppText>
    {children}
  </View>
);
