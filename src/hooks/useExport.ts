import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { exportProject } from '@/actions/exportProject';
import type { ExportResult, ExportTarget } from '@/types/export';

import { useActionContext } from './useActionContext';
import type { Task } from './useTask';

export interface CompletedExport extends Extract<
  ExportResult,
  { isRecorded: boolean }
> {
  targetType: ExportTarget;
}

interface Exporter {
  completedExport: CompletedExport | null;
  clearCompletedExport(): void;
  startExport(target: ExportTarget): void;
}

/** Runs exports. One that the free limit blocks opens the paywall, and resumes after a purchase. */
export const useExport = (
  projectId: string,
  { runExclusive }: Task,
): Exporter => {
  const context = useActionContext();
  const [completedExport, setCompletedExport] =
    useState<CompletedExport | null>(null);
  const blockedTarget = useRef<ExportTarget | null>(null);

  const startExport = useCallback(
    (target: ExportTarget) =>
      runExclusive(target === 'library' ? 'save' : 'share', async () => {
        const result = await exportProject(context, projectId, target);
        if (result.outcome === 'locked') {
          blockedTarget.current = target;
          router.navigate('/paywall');
          return;
        }
        if (result.outcome === 'saved')
          context.services.haptics.playFeedback('success');
        // Sharing after a save keeps the save's "Done" and next step on screen.
        setCompletedExport((previous) =>
          previous?.outcome === 'saved' && result.isRecorded
            ? previous
            : { ...result, targetType: target },
        );
      }),
    [context, projectId, runExclusive],
  );

  useFocusEffect(
    useCallback(() => {
      const target = blockedTarget.current;
      blockedTarget.current = null;
      if (target && context.entitlement.getState().unlock.unlocked)
        startExport(target);
    }, [context, startExport]),
  );

  return {
    completedExport,
    clearCompletedExport: () => setCompletedExport(null),
    startExport,
  };
};
