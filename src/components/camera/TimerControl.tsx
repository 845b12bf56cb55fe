import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TIMER_DELAYS, type TimerDelay } from '@/types/settings';

import { AppText } from '../AppText';
import { IconControl } from '../IconControl';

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
        onPress={() =>
          onChange(TIMER_DELAYS[TIMER_DELAYS.indexOf(seconds) + 1] ?? 0)
        }
      />
    </>
  );
};
