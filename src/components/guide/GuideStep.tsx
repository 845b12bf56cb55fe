import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';

interface GuideStepProps {
  number: 1 | 2;
  title: string;
  children: ReactNode;
}

export const GuideStep = ({
  number,
  title,
  children,
}: GuideStepProps): ReactNode => (
  <View className="gap-2">
    <View className="flex-row items-center gap-2 px-1">
      <AppIcon name={`numeric-${number}-circle`} size={28} />
      <AppText variant="label" role="heading">
        {title}
      </AppText>
    </View>
    {children}
  </View>
);
