import type { ReactNode } from 'react';
import { IconButton } from 'react-native-paper';

import { usePalette } from '@/hooks/useTheme';
import { type ColorName, MIN_TOUCH_TARGET } from '@/theme/tokens';

import { AppIcon, type IconName } from './AppIcon';

interface IconControlProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  container?: ColorName;
  isDisabled?: boolean;
}

export const IconControl = ({
  icon,
  label,
  onPress,
  color,
  container,
  isDisabled,
}: IconControlProps): ReactNode => {
  const palette = usePalette();
  return (
    <IconButton
      icon={() => <AppIcon name={icon} color={color} />}
      accessibilityLabel={label}
      onPress={onPress}
      disabled={isDisabled}
      style={{
        width: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
        margin: 0,
        borderRadius: MIN_TOUCH_TARGET / 2,
        backgroundColor: container ? palette[container] : 'transparent',
      }}
    />
  );
};
