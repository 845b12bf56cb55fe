import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';

import { AppText } from '../AppText';

interface CheckRowProps {
  icon: ReactNode;
  title: string;
  advice?: string;
  /** What the icon means, for screen readers. */
  spokenStatus?: string;
}

export const CheckRow = ({
  icon,
  title,
  advice,
  spokenStatus,
}: CheckRowProps): ReactNode => (
  <View
    accessible
    role="group"
    aria-label={[title, spokenStatus, advice].filter(Boolean).join(', ')}
    className={
      useLargeText() ? 'items-start gap-1 py-1' : 'flex-row items-start gap-2'
    }
  >
    {icon}
    <View className="max-w-full shrink">
      <AppText variant={advice ? 'detailLabel' : 'detail'}>{title}</AppText>
      {advice && (
        <AppText variant="detail" color="muted">
          {advice}
        </AppText>
      )}
    </View>
  </View>
);
