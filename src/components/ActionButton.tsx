import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { usePalette } from '@/hooks/useTheme';
import { type ColorName, MIN_TOUCH_TARGET, RADII } from '@/theme/tokens';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

type ButtonVariant =
  'filled' | 'tonal' | 'surface' | 'destructive' | 'text' | 'muted';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { container?: ColorName; content: ColorName }
> = {
  filled: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'raised', content: 'text' },
  surface: { container: 'surface', content: 'text' },
  destructive: { container: 'error', content: 'onError' },
  text: { content: 'primary' },
  muted: { content: 'muted' },
};

const CONTAINED_HEIGHT = 52;

/** Hex alpha of the pressed overlay, which takes the label's color. */
const RIPPLE_ALPHA = '29';

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

/** Unlike Paper's button, its label wraps at large text sizes. */
export const ActionButton = ({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  isBusy = false,
}: ActionButtonProps): ReactNode => {
  const palette = usePalette();
  const isLargeText = useLargeText();
  const colors = VARIANT_COLORS[variant];
  const containerColor =
    isDisabled && colors.container ? 'raised' : colors.container;
  const contentColor = isDisabled ? 'muted' : colors.content;

  return (
    <Touchable
      borderless
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      actionKey={label}
      rippleColor={palette[contentColor] + RIPPLE_ALPHA}
      style={{
        flexGrow: containerColor ? 1 : 0,
        justifyContent: 'center',
        maxWidth: '100%',
        minHeight: containerColor ? CONTAINED_HEIGHT : MIN_TOUCH_TARGET,
        borderRadius: RADII.button,
        backgroundColor: containerColor && palette[containerColor],
      }}
    >
      <View
        className={`flex-row items-center justify-center gap-2 py-2 ${containerColor ? 'px-4' : 'px-3'}`}
      >
        {isBusy && <Spinner color={contentColor} />}
        {!isBusy && !isLargeText && icon && (
          <AppIcon name={icon} size={20} color={contentColor} />
        )}
        <AppText variant="label" color={contentColor} isCentered>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};
