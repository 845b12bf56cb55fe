import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import type { ColorName } from '@/theme/tokens';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Renders `icon` on `primaryContainer` and `title` in semibold. */
  isProminent?: boolean;
  color?: ColorName;
  /** Shown on a pressable row; null shows none. */
  trailingIcon?: IconName | null;
  isBusy?: boolean;
  onPress?: () => void;
}

export const ListRow = ({
  icon,
  title,
  subtitle,
  isProminent = false,
  color = 'text',
  trailingIcon = 'chevron-right',
  isBusy = false,
  onPress,
}: ListRowProps): ReactNode => {
  const isLargeText = useLargeText();
  const content = (
    <View
      className={`min-h-14 px-4 py-3 ${isLargeText ? 'items-start gap-2' : 'flex-row items-center gap-3'}`}
    >
      {isProminent ? (
        <View className="size-11 items-center justify-center rounded-image bg-primaryContainer">
          <AppIcon name={icon} color="primary" />
        </View>
      ) : (
        <AppIcon name={icon} color={color} />
      )}
      <View className={isLargeText ? 'w-full' : 'flex-1'}>
        <AppText variant={isProminent ? 'label' : 'body'} color={color}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="detail" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {isBusy && <Spinner />}
      {onPress && trailingIcon && !isBusy && !isLargeText && (
        <AppIcon name={trailingIcon} size={20} color="muted" />
      )}
    </View>
  );

  return onPress ? (
    <Touchable
      role="button"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      actionKey={title}
    >
      {content}
    </Touchable>
  ) : (
    content
  );
};
