import { useCallback, useEffect, useState } from 'react';

import { ensurePermission } from '@/actions/permissions';
import type { PermissionService, PermissionStatus } from '@/types/services';

import { useAppStateChange } from './useAppStateChange';
import type { Task } from './useTask';

interface Permission {
  /** Null until the first request has finished. */
  status: PermissionStatus | null;
  requestPermission(): Promise<PermissionStatus>;
}

/** Reads the permission again on each return to the app, which may be from the system settings. */
export const usePermission = (
  service: PermissionService,
  { runTask }: Task,
): Permission => {
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useAppStateChange((appState) => {
    if (appState === 'active' && status !== null) {
      runTask('permission', () => service.getPermission().then(setStatus));
    }
  });

  const requestPermission = useCallback(async () => {
    const requestedStatus = await ensurePermission(service);
    setStatus(requestedStatus);
    return requestedStatus;
  }, [service]);

  return { status, requestPermission };
};

/** For a screen that cannot work without the permission: requests it on mount. */
export const useRequiredPermission = (
  service: PermissionService,
  task: Task,
): PermissionStatus | null => {
  const { status, requestPermission } = usePermission(service, task);
  const { runTask } = task;
  useEffect(
    () => runTask('permission', requestPermission),
    [runTask, requestPermission],
  );
  return status;
};
