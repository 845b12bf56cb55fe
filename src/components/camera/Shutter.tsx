import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { usePressGuard } from '@/hooks/usePressGuard';

interface ShutterProps {
  isCountingDown: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export const Shutter = ({
  isCountingDown,
  isDisabled,
  onPress,
}: ShutterProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t(isCountingDown ? 'camera.cancelTimer' : 'camera.shutter')}
      disabled={isDisabled}
      onPress={usePressGuard(onPress)}
    >
      {({ pressed }) => (
        <View
          className="size-20 items-center justify-center rounded-full border-4 border-text"
          style={{ opacity: isDisabled ? 0.4 : 1 }}
        >
          <View
            className={`bg-text ${isCountingDown ? 'size-8 rounded-lg' : 'size-16 rounded-full'}`}
            style={{ transform: [{ scale: pressed ? 0.88 : 1 }] }}
          />
        </View>
      )}
    </Pressable>
  );
};
