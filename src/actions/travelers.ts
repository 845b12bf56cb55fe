import { getMrzHolder } from '@/helpers/passportHolder';
import { getTravelerProfiles } from '@/helpers/travelers';
import type { TravelerProfile } from '@/types/traveler';

import type { ActionContext } from './context';
import { deleteProject } from './deleteProject';

export const listTravelers = ({
  travelers,
  projects,
}: ActionContext): TravelerProfile[] =>
  getTravelerProfiles(travelers.getState(), projects.getState());

export const getTraveler = (
  context: ActionContext,
  travelerId: string,
): TravelerProfile => {
  const traveler = listTravelers(context).find(({ id }) => id === travelerId);
  if (!traveler) throw new Error(`No traveler has travelerId ${travelerId}`);
  return traveler;
};

/** Returns the new traveler's id. The traveler is listed once a project refers to it. */
export const createTraveler = async ({
  services,
  travelers,
}: ActionContext): Promise<string> => {
  const id = services.device.createId();
  const createdAt = new Date().toISOString();
  await travelers.saveTraveler({ id, createdAt, typedName: null });
  return id;
};

/** A blank `name` clears `typedName`, so the passport's name applies. */
export const renameTraveler = async (
  context: ActionContext,
  travelerId: string,
  name: string,
): Promise<void> => {
  const { id, createdAt } = getTraveler(context, travelerId);
  const typedName = name.trim() || null;
  await context.travelers.saveTraveler({ id, createdAt, typedName });
};

/** Deletes the traveler's projects, then the traveler. */
export const deleteTraveler = async (
  context: ActionContext,
  travelerId: string,
): Promise<void> => {
  for (const { id } of getTraveler(context, travelerId).projects) {
    await deleteProject(context, id);
  }
  await context.travelers.removeTraveler(travelerId);
};

/**
 * Assigns the project to `travelerId`, or to a new traveler when that is null. For a passport this
 * also confirms the MRZ's holder, so the project's own traveler is a valid target.
 */
export const assignProject = (
  context: ActionContext,
  projectId: string,
  travelerId: string | null,
): Promise<void> =>
  context.projectQueue.runTask(projectId, async () => {
    const targetId = travelerId ?? (await createTraveler(context));
    await context.projects.updateProject(projectId, (project) => ({
      ...project,
      travelerId: targetId,
      ...(project.kind === 'passport' && {
        holder: getMrzHolder(project) ?? project.holder,
      }),
    }));
  });

/** Removes the records that have neither a project nor a typed name. */
export const deleteUnlistedTravelers = async (
  context: ActionContext,
): Promise<void> => {
  const listedIds = new Set(listTravelers(context).map(({ id }) => id));
  for (const id of Object.keys(context.travelers.getState())) {
    if (!listedIds.has(id)) await context.travelers.removeTraveler(id);
  }
};
