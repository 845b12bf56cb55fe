import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { usePressGuard } from '@/hooks/usePressGuard';

interface TouchableProps extends ComponentProps<typeof TouchableRipple> {
  onPress: () => void;
  /** Identifies the action of a control whose action changes between renders. */
  actionKey?: string;
}

/** The base of every pressable control: Paper's ripple with `usePressGuard`. */
export const Touchable = ({
  onPress,
  actionKey,
  ...rippleProps
}: TouchableProps): ReactNode => (
  <TouchableRipple
    {...rippleProps}
    onPress={usePressGuard(onPress, actionKey)}
    // Without this handler VoiceOver simulates a touch, which the guard could ignore.
    onAccessibilityTap={rippleProps.disabled ? undefined : () => onPress()}
  />
);
