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
  /** Declares that `stored` came from the project's record and is no change by the user. */
  markStored(stored: Adjust): void;
}

/** A write from JavaScript reaches the UI thread later, and a direct `get` could precede it. */
const readOnUiThread = <Value>(value: SharedValue<Value>): Promise<Value> =>
  runOnUIAsync(() => {
    'worklet';
    return value.get();
  });

export const useAdjustStorage = <Edited extends Project>(
  project: Edited,
  adjust: SharedValue<Edited['adjust']>,
): AdjustStorage<Edited['adjust']> => {
  const context = useActionContext();
  const storedAdjust = useRef<Edited['adjust']>(project.adjust);

  // The queue makes each call wait for the outcome of the previous write.
  const [queue] = useState(createTaskQueue);

  const saveChanges = useCallback(
    () =>
      queue.runTask(project.id, async () => {
        const stored = storedAdjust.current;
        const current = await readOnUiThread(adjust);
        if (isDeepEqual(current, stored)) return;
        await saveAdjust(context, project, current);
        storedAdjust.current = current;
      }),
    [context, project, adjust, queue],
  );

  const markStored = useCallback((stored: Edited['adjust']) => {
    storedAdjust.current = stored;
  }, []);

  return { saveChanges, markStored };
};
