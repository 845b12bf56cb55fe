import { type ActionContext, logFailure } from './context';
import { tryStoreFreeExportsUsed } from './freeExports';
import { deleteOrphanFiles } from './projectFiles';
import { deleteUnlistedTravelers } from './travelers';

/** Loads and migrates the stores. When that rejects, nothing has been deleted. */
export const startApp = async (context: ActionContext): Promise<void> => {
  await Promise.all([
    context.travelers.load(),
    context.settings.load(),
    context.entitlement.load(),
  ]);
  await context.projects.load();
  // The first screen does not wait for these, and the next start repeats them after a failure.
  void tryStoreFreeExportsUsed(context);
  void logFailure(context, 'deleteOrphanFiles', deleteOrphanFiles(context));
  void logFailure(
    context,
    'deleteUnlistedTravelers',
    deleteUnlistedTravelers(context),
  );
};

/** Called on each focus of Home, including the app's start. */
export const deleteExpiredTemporaryFiles = (context: ActionContext): void =>
  void logFailure(
    context,
    'deleteExpiredTemporaryFiles',
    context.services.fileSystem.deleteExpiredTemporaryFiles(),
  );
