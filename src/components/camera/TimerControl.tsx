import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { IconControl } from '../IconControl';

/** Pressing cycles through these delays in seconds; 0 is off. */
const NEXT_DELAY = { 0: 3, 3: 10, 10: 0 } as const;

export type TimerDelay = keyof typeof NEXT_DELAY;

interface TimerControlProps {
  seconds: TimerDelay;
  onChange: (seconds: TimerDelay) => void;
}

export const TimerControl = ({
  seconds,
  onChange,
}: TimerControlProps): ReactNode => {
  const { t } = useTranslation();
  const isOn = seconds > 0;
  return (
    <>
      {isOn && (
        <AppText aria-hidden variant="label" color="primary">
          {t('camera.seconds', { seconds })}
        </AppText>
      )}
      <IconControl
        icon={isOn ? 'timer-outline' : 'timer-off-outline'}
        color={isOn ? 'primary' : 'text'}
        label={isOn ? t('camera.timerOn', { seconds }) : t('camera.timerOff')}
        onPress={() => onChange(NEXT_DELAY[seconds])}
      />
    </>
  );
};
