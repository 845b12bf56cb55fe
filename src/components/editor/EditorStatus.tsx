import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useActionContext } from '@/hooks/useActionContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLargeText } from '@/hooks/useLargeText';
import { useProblemText } from '@/hooks/useProblemText';

import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Pill } from '../Pill';
import { hasWarningPill, type StatusContent } from './status';

/** Two rows of chips and a line of advice, or one row and two lines. */
const INITIAL_MIN_HEIGHT = 112;

interface EditorStatusProps {
  status: StatusContent;
  /** Adds the button that repeats a failed detection. */
  onRetry?: () => void;
}

/** The area never shrinks, so the viewport's height does not oscillate during a drag. */
const StatusArea = ({ status, onRetry }: EditorStatusProps): ReactNode => {
  const { t } = useTranslation();
  const { haptics } = useActionContext().services;
  const getProblemText = useProblemText();
  const isLargeText = useLargeText();
  const [minHeight, setMinHeight] = useState(INITIAL_MIN_HEIGHT);
  const { pills, advice } = status;
  const hasWarning = hasWarningPill(status);
  const hasPassed = !hasWarning && pills.some(({ tone }) => tone === 'success');
  const hadWarning = useRef(false);

  useAnnouncement(pills.map(({ label }) => label).join(', '));

  useEffect(() => {
    if (hasPassed && hadWarning.current) haptics.playFeedback('selection');
    hadWarning.current = hasWarning;
  }, [hasPassed, hasWarning, haptics]);

  return (
    <View
      className="justify-center gap-2 px-4 py-3"
      // At large text the viewport is at its minimum height, so `minHeight` would only add scrolling.
      style={!isLargeText && { minHeight }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A drag does not change the failed state, so its height need not be kept.
        if (!onRetry)
          setMinHeight(Math.max(minHeight, Math.floor(layout.height)));
      }}
    >
      <View className="flex-row flex-wrap items-center justify-center gap-1.5">
        {pills.map((pill) => (
          <Pill key={pill.label} {...pill} isFullWidth={isLargeText} />
        ))}
        {onRetry && (
          <ActionButton
            variant="text"
            icon="refresh"
            label={t('common.retry')}
            onPress={onRetry}
          />
        )}
      </View>
      <AppText variant="detail" color="muted" isCentered>
        {typeof advice === 'string' ? advice : getProblemText(advice).advice}
      </AppText>
    </View>
  );
};

/** The live chips. A change of `width` or `fontScale` resets the minimum height. */
export const EditorStatus = (props: EditorStatusProps): ReactNode => {
  const { width, fontScale } = useWindowDimensions();
  return <StatusArea key={`${width}/${fontScale}`} {...props} />;
};
