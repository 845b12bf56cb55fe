import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useActionContext } from '@/hooks/useActionContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../AppText';
import { Pill, type PillProps } from '../Pill';

interface EditorStatusProps {
  pills: PillProps[];
  /** What to do next. */
  advice: string;
}

/** The live chips. It reserves room for a second line, so the picture does not jump mid-gesture. */
export const EditorStatus = ({
  pills,
  advice,
}: EditorStatusProps): ReactNode => {
  const { haptics } = useActionContext().services;
  const isGood = pills.every(({ tone }) => tone === 'success');
  const hadWarning = useRef(false);
  const hasWarning = pills.some(
    ({ tone }) => tone === 'warning' || tone === 'error',
  );

  useAnnouncement(pills.map(({ label }) => label).join(', '));

  useEffect(() => {
    if (isGood && hadWarning.current) haptics.playFeedback('selection');
    hadWarning.current = hasWarning;
  }, [isGood, hasWarning, haptics]);

  return (
    <View className="min-h-[108px] justify-center gap-1.5 px-4 pb-1 pt-2">
      <View className="flex-row flex-wrap justify-center gap-1.5">
        {pills.map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
      </View>
      <AppText variant="detail" color="muted" isCentered>
        {advice}
      </AppText>
    </View>
  );
};
