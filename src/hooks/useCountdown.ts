import { useEffect, useEffectEvent, useState } from 'react';

import { useAppStateChange } from './useAppStateChange';

interface Countdown {
  /** Null while no countdown runs. */
  secondsLeft: number | null;
  startCountdown(seconds: number): void;
  cancelCountdown(): void;
}

/** A self-timer. An app state other than `active` cancels it. */
export const useCountdown = (onFinish: () => void): Countdown => {
  const [secondsLeft, setSecondsLeft] = useState<number | null>(null);
  const handleFinish = useEffectEvent(onFinish);
  const cancelCountdown = (): void => setSecondsLeft(null);

  useEffect(() => {
    if (secondsLeft === null) return undefined;
    const timeout = setTimeout(() => {
      setSecondsLeft(secondsLeft > 1 ? secondsLeft - 1 : null);
      if (secondsLeft === 1) handleFinish();
    }, 1000);
    return () => clearTimeout(timeout);
  }, [secondsLeft]);

  useAppStateChange((appState) => appState !== 'active' && cancelCountdown());

  return { secondsLeft, startCountdown: setSecondsLeft, cancelCountdown };
};
