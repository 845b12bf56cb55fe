import * as z from 'zod/mini';

import type { TravelerStore } from './travelers.store';

/** The fields that the migration reads. The current schema validates the rest afterwards. */
const format1Schema = z.looseObject({
  id: z.string(),
  createdAt: z.iso.datetime(),
  status: z.enum(['draft', 'saved']),
  savedAssetId: z.nullable(z.string()),
  travelerName: z._default(z.nullable(z.string()), null),
});

type Format1Project = z.infer<typeof format1Schema>;

/**
 * Returns the id of the traveler with the project's name, ignoring case, and stores that traveler
 * if necessary. `typedName` comes from the oldest project. It is idempotent.
 */
const ensureTraveler = async (
  travelers: TravelerStore,
  { id, createdAt, travelerName }: Format1Project,
): Promise<string> => {
  const existingTraveler = Object.values(travelers.getState()).find(
    ({ typedName }) => typedName?.toLowerCase() === travelerName?.toLowerCase(),
  );
  const travelerId = existingTraveler?.id ?? id;
  if (!existingTraveler || createdAt < existingTraveler.createdAt) {
    await travelers.saveTraveler({
      id: travelerId,
      createdAt,
      typedName: travelerName,
    });
  }
  return travelerId;
};

export const migrateFormat1Project = async (
  travelers: TravelerStore,
  value: unknown,
): Promise<unknown> => {
  const project = format1Schema.parse(value);
  const isOnlyShared =
    project.status === 'saved' && project.savedAssetId === null;
  return {
    ...project,
    travelerId: await ensureTraveler(travelers, project),
    status: isOnlyShared ? 'shared' : project.status,
    byteLimit: 'default',
    // Format 1 stored a detector error as "not found", and a guessed crown as a measured one.
    detection: { status: 'pending' },
    verdict: null,
    holder: null,
  };
};
