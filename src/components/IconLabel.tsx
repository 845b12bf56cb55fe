import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import type { ColorName } from '@/theme/tokens';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface IconLabelProps {
  icon: IconName;
  label: string;
  iconColor?: ColorName;
  color?: ColorName;
  /** The icon's text alternative, appended to the accessible name. */
  spokenStatus?: string;
}

/** One line of detail text after an icon. */
export const IconLabel = ({
  icon,
  label,
  iconColor = 'muted',
  color = 'text',
  spokenStatus,
}: IconLabelProps): ReactNode => (
  <View
    accessible
    role="group"
    aria-label={spokenStatus ? `${label}, ${spokenStatus}` : label}
    className={`shrink flex-row gap-2 ${useLargeText() ? 'items-center' : 'items-start'}`}
  >
    <AppIcon name={icon} size={20} color={iconColor} />
    <AppText variant="detail" color={color}>
      {label}
    </AppText>
  </View>
);
