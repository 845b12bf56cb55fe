import type { ReactNode } from 'react';

import { usePalette } from '@/hooks/useTheme';
import { type ColorName, MIN_TOUCH_TARGET } from '@/theme/tokens';

import { AppIcon, type IconName } from './AppIcon';
import { Touchable } from './Touchable';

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
  isDisabled = false,
}: IconControlProps): ReactNode => {
  const palette = usePalette();
  return (
    <Touchable
      borderless
      role="button"
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={{
        width: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: MIN_TOUCH_TARGET / 2,
        backgroundColor: container && palette[container],
        opacity: isDisabled ? 0.4 : 1,
      }}
    >
      <AppIcon name={icon} color={color} />
    </Touchable>
  );
};
