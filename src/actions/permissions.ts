import type { PermissionService, PermissionStatus } from '@/types/services';

export const isPermissionGranted = (status: PermissionStatus): boolean =>
  status === 'granted' || status === 'limited';

/** Prompts only without access: Android would otherwise repeat its limited-selection prompt. */
export const ensurePermission = async (
  service: PermissionService,
): Promise<PermissionStatus> => {
  const status = await service.getPermission();
  return isPermissionGranted(status) ? status : service.requestPermission();
};
