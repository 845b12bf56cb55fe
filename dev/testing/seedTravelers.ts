import { createTestServices, type TestServices } from './createTestServices';
import { type SeedOptions, seedProject, seedTraveler } from './seedProjects';

const FIRST_CREATION_TIME = Date.UTC(2026, 2, 5, 12);

/**
 * Returns services that hold one traveler for each key, with the key as id and typed name. Later
 * entries are newer, so the last project is the last updated one.
 */
export const seedTravelers = async (
  projectsByName: Record<string, SeedOptions[]>,
  services = createTestServices(),
): Promise<TestServices> => {
  let time = FIRST_CREATION_TIME;
  const createTimestamp = (): string => new Date((time += 1)).toISOString();
  for (const [name, projects] of Object.entries(projectsByName)) {
    seedTraveler(services, {
      id: name,
      typedName: name,
      createdAt: createTimestamp(),
    });
    for (const options of projects) {
      const createdAt = createTimestamp();
      await seedProject(services, {
        ...options,
        fields: {
          travelerId: name,
          createdAt,
          updatedAt: createdAt,
          ...options.fields,
        },
      });
    }
  }
  return services;
};
