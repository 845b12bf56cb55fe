import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';

import { useLiveWarnings } from '@/hooks/useLiveWarnings';
import { getSourceProblem } from '@/imaging/visa/sourceProblem';
import { getFramingWarnings } from '@/imaging/visa/visaFraming';
import type { Size } from '@/types/geometry';
import type { VisaDetection } from '@/types/project';
import type { VisaAdjust } from '@/types/visa';

import { createWarningPill } from '../editor/createWarningPill';
import { EditorStatus } from '../editor/EditorStatus';
import type { PillProps } from '../Pill';

/** Each chip, with the warnings that replace its passed label. */
const CHIPS = [
  { passedLabel: 'headOk', warnings: ['headTooSmall', 'headTooLarge'] },
  { passedLabel: 'centered', warnings: ['offCenter'] },
  { passedLabel: 'marginOk', warnings: ['topMarginOutOfRange'] },
] as const;

interface FramingStatusProps {
  adjust: SharedValue<VisaAdjust>;
  sourceSize: Size;
  detection: VisaDetection;
}

export const FramingStatus = ({
  adjust,
  sourceSize,
  detection,
}: FramingStatusProps): ReactNode => {
  const { t } = useTranslation();
  const warnings = useLiveWarnings(() => {
    'worklet';
    return detection.status === 'done'
      ? getFramingWarnings(adjust.get(), sourceSize, detection.heads)
      : null;
  });
  const head = detection.status === 'done' ? detection.heads[0] : undefined;
  const sourceProblem = useMemo(
    () => head && getSourceProblem(sourceSize, head),
    [sourceSize, head],
  );

  if (!warnings) {
    return (
      <EditorStatus
        pills={[
          {
            tone: 'neutral',
            icon: 'face-recognition',
            label: t('visaEditor.detecting'),
          },
        ]}
        advice={t('visaEditor.hint')}
      />
    );
  }

  if (warnings.includes('faceNotFound')) {
    return (
      <EditorStatus
        pills={[createWarningPill(t, 'faceNotFound')]}
        advice={t('warning.faceNotFound.advice')}
      />
    );
  }

  const pills = CHIPS.map((chip): PillProps => {
    const warning = chip.warnings.find((id) => warnings.includes(id));
    return warning
      ? createWarningPill(t, warning)
      : { tone: 'success', label: t(`visaEditor.${chip.passedLabel}`) };
  });
  if (warnings.includes('multipleFaces'))
    pills.push(createWarningPill(t, 'multipleFaces'));

  const framingWarning = warnings.find(
    (warning) => warning !== 'multipleFaces',
  );
  const advisedWarning = framingWarning
    ? (sourceProblem ?? framingWarning)
    : warnings[0];
  return (
    <EditorStatus
      pills={pills}
      advice={
        advisedWarning
          ? t(`warning.${advisedWarning}.advice`)
          : t('visaEditor.hint')
      }
    />
  );
};
