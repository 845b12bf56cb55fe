import { useCallback, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { runOnUIAsync } from 'react-native-worklets';

import { saveAdjust } from '@/actions/editProject';
import { isDeepEqual } from '@/helpers/equality';
import { createTaskQueue } from '@/helpers/taskQueue';
import type { Project } from '@/types/project';

import { useActionContext } from './useActionContext';

interface AdjustStorage<Adjust> {
  /** Stores `adjust` if it differs from the value that the editor last loaded or stored. */
  saveChanges(): Promise<void>;
  /** Records `storedAdjust` as the persisted value, so that `saveChanges` does not write it again. */
  markStored(storedAdjust: Adjust): void;
}

/** A write from JavaScript reaches the UI thread later, and a direct `get` could precede it. */
const readOnUiThread = <Value>(value: SharedValue<Value>): Promise<Value> =>
  runOnUIAsync(() => {
    'worklet';
    return value.get();
  });

export const useAdjustStorage = <EditedProject extends Project>(
  project: EditedProject,
  adjust: SharedValue<EditedProject['adjust']>,
): AdjustStorage<EditedProject['adjust']> => {
  const context = useActionContext();
  const storedAdjustRef = useRef<EditedProject['adjust']>(project.adjust);

  // The queue makes each call wait for the outcome of the previous write.
  const [queue] = useState(createTaskQueue);

  const saveChanges = useCallback(
    () =>
      queue.runTask(project.id, async () => {
        const previousAdjust = storedAdjustRef.current;
        const currentAdjust = await readOnUiThread(adjust);
        if (isDeepEqual(currentAdjust, previousAdjust)) return;
        await saveAdjust(context, project, currentAdjust);
        storedAdjustRef.current = currentAdjust;
      }),
    [context, project, adjust, queue],
  );

  const markStored = useCallback((storedAdjust: EditedProject['adjust']) => {
    storedAdjustRef.current = storedAdjust;
  }, []);

  return { saveChanges, markStored };
};
