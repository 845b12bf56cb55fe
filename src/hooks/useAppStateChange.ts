import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

export const useAppStateChange = (
  listener: (status: AppStateStatus) => void,
): void => {
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      handleChange(status),
    );
    return () => subscription.remove();
  }, []);
};
