import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Spinner } from './Spinner';

interface LoadingStateProps {
  message: string;
}

export const LoadingState = ({ message }: LoadingStateProps): ReactNode => {
  useAnnouncement(message);
  return (
    <View className="grow items-center justify-center gap-3 p-6">
      <Spinner size="large" />
      <AppText variant="detail" color="muted" isCentered>
        {message}
      </AppText>
    </View>
  );
};
