import { useState } from 'react';

import type { ProjectKind } from '@/types/project';
import type { Settings, TimerDelay } from '@/types/settings';

import { useActionContext } from './useActionContext';
import { useSettings } from './useStores';
import type { Task } from './useTask';

interface CameraSettings {
  facing: Settings['cameraFacing'];
  timerDelay: TimerDelay;
  toggleFacing(): void;
  changeTimerDelay(nextDelay: TimerDelay): void;
}

/** Returns the stored lens and timer for a visa photo, and the back lens with no timer for a passport page. */
export const useCameraSettings = (
  kind: ProjectKind,
  { runTask }: Task,
): CameraSettings => {
  const { settings } = useActionContext();
  const storedSettings = useSettings();
  // Local state, so that the controls also work when a write to `settings` fails.
  const [facing, setFacing] = useState(
    kind === 'visa' ? storedSettings.cameraFacing : 'back',
  );
  const [timerDelay, setTimerDelay] = useState(
    kind === 'visa' ? storedSettings.timerDelay : 0,
  );

  return {
    facing,
    timerDelay,
    toggleFacing: () => {
      const nextFacing = facing === 'front' ? 'back' : 'front';
      setFacing(nextFacing);
      runTask('autosave', () => settings.setCameraFacing(nextFacing));
    },
    changeTimerDelay: (nextDelay) => {
      setTimerDelay(nextDelay);
      runTask('autosave', () => settings.setTimerDelay(nextDelay));
    },
  };
};
