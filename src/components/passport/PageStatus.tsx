import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CornerProblem } from '@/imaging/passport/corners';
import type { Warning } from '@/types/checks';

import { createWarningPill } from '../editor/createWarningPill';
import { EditorStatus } from '../editor/EditorStatus';
import type { PillProps } from '../Pill';

interface PageStatusProps {
  cornerProblem: CornerProblem | undefined;
  /** Null while detection runs. */
  warnings: Warning[] | null;
}

export const PageStatus = ({
  cornerProblem,
  warnings,
}: PageStatusProps): ReactNode => {
  const { t } = useTranslation();

  if (cornerProblem) {
    return (
      <EditorStatus
        pills={[
          { tone: 'error', label: t(`passportEditor.${cornerProblem}.title`) },
        ]}
        advice={t(`passportEditor.${cornerProblem}.advice`)}
      />
    );
  }
  if (!warnings) {
    return (
      <EditorStatus
        pills={[
          {
            tone: 'neutral',
            icon: 'line-scan',
            label: t('passportEditor.detecting'),
          },
        ]}
        advice={t('passportEditor.hint')}
      />
    );
  }

  const createPill = (warning: Warning, passedLabel: string): PillProps =>
    warnings.includes(warning)
      ? createWarningPill(t, warning)
      : { tone: 'success', label: passedLabel };

  // Without a detected page the MRZ has not been checked, so it has no chip.
  const pills = warnings.includes('pageNotFound')
    ? warnings.map((warning) => createWarningPill(t, warning))
    : [
        createPill('pageCropped', t('passportEditor.pageFound')),
        createPill('mrzCropped', t('passportEditor.mrzInside')),
      ];
  const advisedWarning = warnings.at(-1);
  return (
    <EditorStatus
      pills={pills}
      advice={
        advisedWarning
          ? t(`warning.${advisedWarning}.advice`)
          : t('passportEditor.hint')
      }
    />
  );
};
