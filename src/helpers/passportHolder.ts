import type { PassportHolder } from '@/types/mrz';
import type { Project } from '@/types/project';
import type { TravelerProfile } from '@/types/traveler';

import { isDeepEqual } from './equality';
import { parseMrz } from './mrz';
import { getCurrentVerdict } from './verdict';

/** Returns the holder in the MRZ of the project's current JPG. */
export const getMrzHolder = (project: Project): PassportHolder | null => {
  const mrz = getCurrentVerdict(project)?.mrz;
  if (!mrz) return null;
  const { surname, givenNames, birthDate } = parseMrz(mrz, new Date());
  return { surname, givenNames, birthDate };
};

/** Returns the MRZ's holder if it differs from the confirmed `project.holder`, otherwise null. */
export const getUnconfirmedHolder = (
  project: Project,
): PassportHolder | null => {
  if (project.kind !== 'passport') return null;
  const holder = getMrzHolder(project);
  return isDeepEqual(holder, project.holder) ? null : holder;
};

/** Returns the words as an MRZ spells them: Latin capitals without accents. */
const getLatinWords = (name: string): string[] =>
  name
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toUpperCase()
    .match(/[A-Z]+/g) ?? [];

/** Returns null when `traveler` has neither a holder nor a typed name in Latin letters. */
export const matchHolder = (
  traveler: TravelerProfile,
  holder: PassportHolder,
): boolean | null => {
  if (traveler.holder) return isDeepEqual(traveler.holder, holder);
  const typedWords = getLatinWords(traveler.typedName ?? '');
  if (typedWords.length === 0) return null;
  const givenNames = getLatinWords(holder.givenNames);
  const surnames = getLatinWords(holder.surname);
  // Every word must match, since a family shares its surname. A given name may be shortened.
  return typedWords.every(
    (word) =>
      surnames.includes(word) ||
      givenNames.some((name) => name.startsWith(word)),
  );
};

/** Returns whether `holder` can be accepted for `travelerId` without the user's confirmation. */
export const isExpectedHolder = (
  travelers: TravelerProfile[],
  travelerId: string,
  holder: PassportHolder,
): boolean => {
  const traveler = travelers.find(({ id }) => id === travelerId);
  return (
    (traveler && matchHolder(traveler, holder)) ??
    !travelers.some((candidate) => matchHolder(candidate, holder))
  );
};
