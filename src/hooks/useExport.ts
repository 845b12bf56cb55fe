import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportProject } from '@/actions/exportProject';
import type { ExportTarget } from '@/types/export';

import { useActionContext } from './useActionContext';
import { useAppToast } from './useAppToast';
import { type CompletedExport, useExportRunner } from './useExportRunner';
import { useFocusRef } from './useFocusRef';
import type { Task } from './useTask';

/** `sharedInstead` is a save that fell back to the share sheet. */
type ExportOutcome = 'saved' | 'shared' | 'sharedInstead' | 'notRecorded';

export const EXPORT_OUTCOME_TONES = {
  saved: 'success',
  sharedInstead: 'neutral',
  notRecorded: 'warning',
} as const;

export interface Exporter {
  /** The outcome of this screen's last export. `shared` does not replace `saved`. */
  outcome: ExportOutcome | null;
  clearOutcome(): void;
  startExport(projectId: string, target: ExportTarget): void;
  /** Shares the JPG of the last export's project, after its save has failed. */
  shareInstead(): void;
}

const getOutcome = (
  { outcome, isRecorded }: CompletedExport,
  target: ExportTarget,
): ExportOutcome => {
  if (!isRecorded) return 'notRecorded';
  return outcome === 'shared' && target === 'library'
    ? 'sharedInstead'
    : outcome;
};

/** Exports single files. An outcome that arrives after the screen lost focus goes to the app's toast. */
export const useExport = (task: Task): Exporter => {
  const { t } = useTranslation();
  const context = useActionContext();
  const runExport = useExportRunner(task);
  const showToast = useAppToast();
  const isFocused = useFocusRef();
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);
  const lastProjectId = useRef('');

  const reportOutcome = (nextOutcome: ExportOutcome): void => {
    if (nextOutcome === 'saved')
      context.services.haptics.playFeedback('success');
    if (isFocused.current) {
      // A share after a save keeps the save's confirmation on screen.
      setOutcome((previous) =>
        previous === 'saved' && nextOutcome === 'shared'
          ? previous
          : nextOutcome,
      );
    } else if (nextOutcome !== 'shared') {
      showToast({
        tone: EXPORT_OUTCOME_TONES[nextOutcome],
        message: t(`preview.${nextOutcome}`),
      });
    }
  };

  const startExport: Exporter['startExport'] = (projectId, target) => {
    lastProjectId.current = projectId;
    runExport({
      operation: target === 'library' ? 'save' : 'share',
      exportFiles: () => exportProject(context, projectId, target),
      onExported: (result) => reportOutcome(getOutcome(result, target)),
    });
  };

  return {
    outcome,
    clearOutcome: () => setOutcome(null),
    startExport,
    shareInstead: () => startExport(lastProjectId.current, 'shareJpg'),
  };
};
