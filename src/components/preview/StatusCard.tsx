import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/useTheme';

import { AppIcon, type IconName } from '../AppIcon';
import { Spinner } from '../Spinner';
import { type Tone, TONES } from '../tones';
import { StatusHeading } from './StatusHeading';

interface StatusCardProps {
  tone: Tone;
  title: string;
  detail: string;
  icon?: IconName;
  isBusy?: boolean;
  children?: ReactNode;
}

export const StatusCard = ({
  tone,
  title,
  detail,
  icon = TONES[tone].icon,
  isBusy = false,
  children,
}: StatusCardProps): ReactNode => {
  const { content, container } = TONES[tone];
  return (
    <View
      className="gap-3 rounded-card px-4 py-3.5"
      style={{ backgroundColor: usePalette()[container] }}
    >
      <StatusHeading
        icon={
          isBusy ? (
            <Spinner />
          ) : (
            <AppIcon name={icon} size={28} color={content} />
          )
        }
        title={title}
        detail={detail}
      />
      {children}
    </View>
  );
};
