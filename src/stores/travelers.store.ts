import * as z from 'zod/mini';

import type { Traveler } from '@/types/traveler';

import { createPersistedStore, type ReadableStore } from './persistedStore';
import type { StoreServices } from './recordStorage';

type TravelersById = Record<string, Traveler>;

export interface TravelerStore extends ReadableStore<TravelersById> {
  /** Adds the traveler, or replaces the one with its id. */
  saveTraveler(traveler: Traveler): Promise<void>;
  removeTraveler(id: string): Promise<void>;
  removeAllTravelers(): Promise<void>;
}

const travelerSchema: z.ZodMiniType<Traveler> = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  typedName: z.nullable(z.string()),
});

export const createTravelerStore = (services: StoreServices): TravelerStore => {
  const { store, commitUpdate, removeAllRecords } =
    createPersistedStore<TravelersById>(services, {
      name: 'travelers',
      defaults: {},
      parseRecord: (_id, value) => travelerSchema.parse(value),
    });

  return {
    ...store,
    saveTraveler: (traveler) =>
      commitUpdate((travelers) => ({ ...travelers, [traveler.id]: traveler })),
    removeTraveler: (id) =>
      commitUpdate(
        ({ [id]: _removedTraveler, ...otherTravelers }) => otherTravelers,
      ),
    removeAllTravelers: removeAllRecords,
  };
};
