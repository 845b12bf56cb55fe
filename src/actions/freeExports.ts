import type { Project } from '@/types/project';
import type { Entitlement, Settings } from '@/types/settings';

const FREE_EXPORT_LIMIT = 2;

export type ExportCost =
  'unlimited' | 'alreadyCounted' | 'freeExport' | 'locked';

export const getFreeExportsLeft = ({ freeExportsUsed }: Settings): number =>
  Math.max(0, FREE_EXPORT_LIMIT - freeExportsUsed);

export const getExportCost = (
  { firstExportedAt }: Project,
  settings: Settings,
  { unlocked }: Entitlement,
): ExportCost => {
  if (unlocked) return 'unlimited';
  if (firstExportedAt !== null) return 'alreadyCounted';
  return getFreeExportsLeft(settings) > 0 ? 'freeExport' : 'locked';
};
