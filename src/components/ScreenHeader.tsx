import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '@/hooks/navigation';
import { useLargeText } from '@/hooks/useLargeText';

import { AppText } from './AppText';
import { IconControl } from './IconControl';

interface ScreenHeaderProps {
  title: string;
  navigationAction?: 'back' | 'close';
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export const ScreenHeader = ({
  title,
  navigationAction = 'back',
  children,
}: ScreenHeaderProps): ReactNode => {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const heading = (
    <AppText variant="title" role="heading">
      {title}
    </AppText>
  );
  return (
    <View className="p-1">
      <View className="flex-row items-center justify-between">
        <IconControl
          icon={navigationAction === 'back' ? 'arrow-left' : 'close'}
          label={t(`common.${navigationAction}`)}
          onPress={goBack}
        />
        {!isLargeText && <View className="flex-1 py-1">{heading}</View>}
        <View className="shrink flex-row items-center">{children}</View>
      </View>
      {isLargeText && <View className="px-3 pb-2">{heading}</View>}
    </View>
  );
};
