import type { Project } from '@/types/project';
import type { Entitlement, Settings } from '@/types/settings';

import { type ActionContext, logFailure } from './context';

const FREE_EXPORT_LIMIT = 2;

export type ExportCost =
  'unlimited' | 'alreadyCounted' | 'freeExport' | 'locked';

export const getFreeExportsLeft = ({ freeExportsUsed }: Settings): number =>
  Math.max(0, FREE_EXPORT_LIMIT - freeExportsUsed);

export const getExportCost = (
  { firstExportedAt }: Pick<Project, 'firstExportedAt'>,
  settings: Settings,
  { unlocked }: Entitlement,
): ExportCost => {
  if (unlocked) return 'unlimited';
  if (firstExportedAt !== null) return 'alreadyCounted';
  return getFreeExportsLeft(settings) > 0 ? 'freeExport' : 'locked';
};

/** Returns whether enough free exports remain for all of `projects`. */
export const canExportProjects = (
  projects: Project[],
  settings: Settings,
  { unlocked }: Entitlement,
): boolean =>
  unlocked ||
  projects.filter(({ firstExportedAt }) => firstExportedAt === null).length <=
    getFreeExportsLeft(settings);

/** Includes an export that its project has recorded but whose count is not stored yet. */
export const getFreeExportsUsed = ({
  projects,
  settings,
}: ActionContext): number =>
  Object.values(projects.getState()).reduce(
    (count, { freeExportNumber }) => Math.max(count, freeExportNumber ?? 0),
    settings.getState().freeExportsUsed,
  );

/** Copies the count into the settings, so it persists after a project's deletion. It is idempotent. */
export const storeFreeExportsUsed = (context: ActionContext): Promise<void> =>
  context.settings.raiseFreeExportsUsed(getFreeExportsUsed(context));

/** Logs a failure of `storeFreeExportsUsed`, so that a full disk blocks no start or deletion. */
export const tryStoreFreeExportsUsed = (
  context: ActionContext,
): Promise<unknown> =>
  logFailure(context, 'storeFreeExportsUsed', storeFreeExportsUsed(context));
