import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { logFailure } from '@/actions/context';
import { detectSubject, proposeAdjust } from '@/actions/detectSubject';
import { refreshThumbnail } from '@/actions/renderProject';
import { rotateSource } from '@/actions/rotateSource';
import type { Project } from '@/types/project';

import { openPreview } from './navigation';
import { useActionContext } from './useActionContext';
import { useAdjustStorage } from './useAdjustStorage';
import { type AnimatedAdjust, useAnimatedAdjust } from './useAnimatedAdjust';
import { useAppStateChange } from './useAppStateChange';
import { useAutosave } from './useAutosave';
import { type Task, useTask } from './useTask';

export interface EditorSession<
  EditedProject extends Project,
> extends AnimatedAdjust<EditedProject['adjust']> {
  detection: EditedProject['detection'] | { status: 'pending' | 'failed' };
  /** True while detection or a rotation of the source is about to replace `adjust`. */
  isLocked: boolean;
  task: Task;
  retryDetection(): void;
  resetAdjust(): void;
  rotatePhoto(): void;
  saveAndPreview(): void;
}

/**
 * Detection, Reset and autosave for both editors. `project` is the record as it was when
 * the editor opened and must keep its identity.
 */
export const useEditorSession = <EditedProject extends Project>(
  project: EditedProject,
): EditorSession<EditedProject> => {
  const context = useActionContext();
  const task = useTask();
  const { runTask } = task;
  const animatedAdjust = useAnimatedAdjust<EditedProject['adjust']>(
    project.adjust,
  );
  const { adjust, animateAdjust } = animatedAdjust;
  const { saveChanges, markStored } = useAdjustStorage(project, adjust);
  const isDetected = useRef(project.detection.status === 'done');
  const [detection, setDetection] = useState<
    EditorSession<EditedProject>['detection']
  >(
    project.detection.status === 'done'
      ? project.detection
      : { status: 'pending' },
  );

  const saveWithThumbnail = useCallback(async () => {
    await saveChanges();
    // Home falls back to the previous thumbnail, and the next session renders it again.
    await logFailure(
      context,
      'refreshThumbnail',
      refreshThumbnail(context, project.id),
    );
  }, [context, project, saveChanges]);

  /** Stores the user's changes, runs detection and shows the adjustment that is stored after it. */
  const runDetection = useCallback(async (): Promise<EditedProject> => {
    setDetection({ status: 'pending' });
    try {
      await saveChanges();
      const detectedProject = (await detectSubject(
        context,
        project.id,
      )) as EditedProject;
      isDetected.current = detectedProject.detection.status === 'done';
      markStored(detectedProject.adjust);
      animateAdjust(detectedProject.adjust);
      setDetection(detectedProject.detection);
      return detectedProject;
    } catch (error) {
      setDetection({ status: 'failed' });
      throw error;
    }
  }, [context, project, animateAdjust, markStored, saveChanges]);

  const retryDetection = useCallback(
    () => runTask('autosave', () => runDetection().then(saveWithThumbnail)),
    [runTask, runDetection, saveWithThumbnail],
  );

  // Preview also retries a failed detection, so the record can change while the editor is covered.
  useFocusEffect(
    useCallback(() => {
      if (!isDetected.current) retryDetection();
    }, [retryDetection]),
  );

  useAutosave(
    adjust,
    useCallback(() => runTask('autosave', saveChanges), [runTask, saveChanges]),
  );

  useAppStateChange(
    (appState) =>
      appState !== 'active' && runTask('autosave', saveWithThumbnail),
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
    isLocked: detection.status === 'pending' || task.busyOperation === 'rotate',
    task,
    retryDetection,
    resetAdjust: () =>
      detection.status === 'done'
        ? animateAdjust(proposeAdjust({ ...project, detection }))
        : runTask('autosave', async () =>
            animateAdjust(proposeAdjust(await runDetection())),
          ),
    rotatePhoto: () =>
      task.runExclusive('rotate', () => rotateSource(context, project.id)),
    saveAndPreview: () =>
      task.runExclusive('autosave', async () => {
        await saveChanges();
        openPreview(project.id);
      }),
  };
};
