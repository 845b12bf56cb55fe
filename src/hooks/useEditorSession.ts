import { useCallback, useEffect, useRef, useState } from 'react';

import type { SubjectDetector } from '@/actions/detectSubject';
import { saveEdit } from '@/actions/editProject';
import { refreshThumbnail } from '@/actions/renderProject';
import type { Project } from '@/types/project';

import { openPreview } from './navigation';
import { useActionContext } from './useActionContext';
import { type AnimatedAdjust, useAnimatedAdjust } from './useAnimatedAdjust';
import { useAppStateChange } from './useAppStateChange';
import { useAutosave } from './useAutosave';
import { type Task, useTask } from './useTask';

export interface EditorSession<Edited extends Project> extends AnimatedAdjust<
  Edited['adjust']
> {
  /** Null while detection runs. */
  detection: Edited['detection'];
  task: Task;
  resetAdjust(): void;
  saveAndPreview(): void;
}

/**
 * What both editors share: detection on first load, Reset and autosave. `project` is the record as
 * it was when the editor opened and must keep its identity.
 */
export const useEditorSession = <Edited extends Project>(
  project: Edited,
  detector: SubjectDetector<Edited['adjust'], NonNullable<Edited['detection']>>,
): EditorSession<Edited> => {
  const context = useActionContext();
  const task = useTask();
  const { runTask } = task;
  const animatedAdjust = useAnimatedAdjust<Edited['adjust']>(project.adjust);
  const { adjust, animateTo } = animatedAdjust;
  const [detection, setDetection] = useState<Edited['detection']>(
    project.detection,
  );
  const latestDetection = useRef(detection);

  const saveAdjust = useCallback(
    (current: Edited['adjust'] = adjust.get()) =>
      saveEdit(context, project, {
        adjust: current,
        detection: latestDetection.current,
      }),
    [context, project, adjust],
  );

  const saveWithThumbnail = useCallback(
    async (current?: Edited['adjust']) => {
      await saveAdjust(current);
      // Home falls back to the previous thumbnail, and the next visit renders it again.
      await Promise.allSettled([refreshThumbnail(context, project.id)]);
    },
    [context, project, saveAdjust],
  );

  useEffect(() => {
    if (latestDetection.current) return undefined;
    let isMounted = true;
    runTask('autosave', async () => {
      const result = await detector.detectSubject(context, project);
      if (!isMounted) return;
      const merged = detector.mergeProposal({
        initial: detector.proposeAdjust(project, null),
        current: adjust.get(),
        proposed: detector.proposeAdjust(project, result),
      });
      latestDetection.current = result;
      setDetection(result);
      animateTo(merged);
      await saveWithThumbnail(merged);
    });
    return () => {
      isMounted = false;
    };
  }, [
    context,
    project,
    detector,
    adjust,
    animateTo,
    runTask,
    saveWithThumbnail,
  ]);

  useAutosave(
    adjust,
    useCallback(
      () => runTask('autosave', () => saveAdjust()),
      [runTask, saveAdjust],
    ),
  );

  useAppStateChange(
    (appState) =>
      appState !== 'active' && runTask('autosave', () => saveWithThumbnail()),
  );

  // The lease outlives the editor, so the last thumbnail needs no second decode.
  useEffect(() => {
    const lease = context.sourceImages.retainImage(project);
    return () =>
      runTask('autosave', () => saveWithThumbnail().finally(lease.release));
  }, [context, project, runTask, saveWithThumbnail]);

  return {
    ...animatedAdjust,
    detection,
    task,
    resetAdjust: () =>
      animateTo(detector.proposeAdjust(project, detection ?? null)),
    saveAndPreview: () =>
      task.runExclusive('autosave', async () => {
        await saveAdjust();
        openPreview(project.id);
      }),
  };
};
