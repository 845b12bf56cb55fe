import type { PermissionService, PermissionStatus } from '@/types/services';

interface PermissionState {
  status: PermissionStatus;
  /** The status that `requestPermission` sets while `status` is `undetermined`. */
  response: PermissionStatus;
  requestCount: number;
}

export interface FakePermission extends PermissionService {
  readonly permission: PermissionState;
}

export const createFakePermission = (
  status: PermissionStatus = 'granted',
): FakePermission => {
  const permission: PermissionState = {
    status,
    response: 'granted',
    requestCount: 0,
  };
  return {
    permission,
    getPermission: async () => permission.status,
    requestPermission: async () => {
      permission.requestCount += 1;
      if (permission.status === 'undetermined') {
        permission.status = permission.response;
      }
      return permission.status;
    },
  };
};
