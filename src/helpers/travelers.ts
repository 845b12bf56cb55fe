import type { PassportHolder } from '@/types/mrz';
import { type Project, PROJECT_KINDS } from '@/types/project';
import type { NextStep, Traveler, TravelerProfile } from '@/types/traveler';

import { sortNewestFirst } from './project';

const toTitleCase = (name: string): string =>
  name.toLowerCase().replace(/\b[a-z]/g, (letter) => letter.toUpperCase());

/** Returns "Alex Sample" for SAMPLE, ALEX. */
export const formatHolderName = ({
  givenNames,
  surname,
}: PassportHolder): string => toTitleCase(`${givenNames} ${surname}`.trim());

const groupByTraveler = (projects: Project[]): Map<string, Project[]> => {
  const projectsByTraveler = new Map<string, Project[]>();
  for (const project of sortNewestFirst(projects)) {
    const group = projectsByTraveler.get(project.travelerId) ?? [];
    group.push(project);
    projectsByTraveler.set(project.travelerId, group);
  }
  return projectsByTraveler;
};

const createProfile = (
  traveler: Traveler,
  number: number,
  projects: Project[],
): TravelerProfile => {
  const passports = projects.filter((project) => project.kind === 'passport');
  const holder = passports.find((project) => project.holder)?.holder ?? null;
  const shortName = holder && toTitleCase(holder.givenNames || holder.surname);
  return {
    ...traveler,
    number,
    name: traveler.typedName ?? shortName,
    fullName: traveler.typedName ?? (holder && formatHolderName(holder)),
    holder,
    projects,
    latestProjects: {
      visa: projects.find(({ kind }) => kind === 'visa'),
      passport: passports[0],
    },
  };
};

/** Replaces each `name` that another profile also has by the result of `getLongerName`. */
const disambiguateNames = (
  profiles: TravelerProfile[],
  getLongerName: (profile: TravelerProfile) => string | null,
): TravelerProfile[] => {
  const names = profiles.map(({ name }) => name);
  return profiles.map((profile) =>
    profile.name !== null &&
    names.indexOf(profile.name) !== names.lastIndexOf(profile.name)
      ? { ...profile, name: getLongerName(profile) }
      : profile,
  );
};

/**
 * Returns the travelers who have a project or a typed name, oldest first. A traveler whose record is
 * unreadable is derived from their projects.
 */
export const getTravelerProfiles = (
  travelersById: Record<string, Traveler>,
  projectsById: Record<string, Project>,
): TravelerProfile[] => {
  const projectsByTraveler = groupByTraveler(Object.values(projectsById));
  const storedTravelers = Object.values(travelersById).filter(
    ({ id, typedName }) => projectsByTraveler.has(id) || typedName !== null,
  );
  const derivedTravelers = [...projectsByTraveler]
    .filter(([id]) => !travelersById[id])
    .flatMap(([id, projects]) =>
      projects
        .slice(-1)
        .map(({ createdAt }) => ({ id, createdAt, typedName: null })),
    );
  const profiles = sortNewestFirst(
    [...storedTravelers, ...derivedTravelers].reverse(),
  )
    .reverse()
    .map((traveler, index) =>
      createProfile(
        traveler,
        index + 1,
        projectsByTraveler.get(traveler.id) ?? [],
      ),
    );
  return disambiguateNames(
    disambiguateNames(profiles, ({ fullName }) => fullName),
    ({ name, number }) => `${name} (${number})`,
  );
};

/** Returns the traveler's latest visa photo and passport page, where they exist. */
export const listLatestProjects = ({
  latestProjects,
}: TravelerProfile): Project[] =>
  PROJECT_KINDS.flatMap((kind) => latestProjects[kind] ?? []);

/** Returns `finish` for a draft, else `create` for a missing kind, else `formGuide`. */
export const getNextStep = (traveler: TravelerProfile): NextStep => {
  const project = listLatestProjects(traveler).find(
    ({ status }) => status === 'draft',
  );
  if (project) return { type: 'finish', project };
  const kind = PROJECT_KINDS.find(
    (candidate) => !traveler.latestProjects[candidate],
  );
  return kind ? { type: 'create', kind } : { type: 'formGuide' };
};
