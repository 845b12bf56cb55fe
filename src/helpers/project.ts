import type { Size } from '@/types/geometry';
import type { Project, ProjectKind, ProjectSource } from '@/types/project';

export const getSourceSize = ({
  sourceWidth,
  sourceHeight,
}: Pick<ProjectSource, 'sourceWidth' | 'sourceHeight'>): Size => ({
  width: sourceWidth,
  height: sourceHeight,
});

/** ISO timestamps in UTC sort as text, which is far faster on Hermes than `localeCompare`. */
export const sortNewestFirst = (projects: Project[]): Project[] =>
  [...projects].sort(
    (first, second) =>
      Number(first.createdAt < second.createdAt) -
      Number(first.createdAt > second.createdAt),
  );

const getTravelerKey = ({ travelerName }: Project): string =>
  travelerName?.toLowerCase() ?? '';

/** Returns the other kind when the traveler of `project` has no project of that kind. */
export const getMissingKind = (
  project: Project,
  projects: Project[],
): ProjectKind | null => {
  const otherKind = project.kind === 'visa' ? 'passport' : 'visa';
  const hasOtherKind = projects.some(
    (other) =>
      other.kind === otherKind &&
      getTravelerKey(other) === getTravelerKey(project),
  );
  return hasOtherKind ? null : otherKind;
};

/** Returns the distinct traveler names, newest first. */
export const getTravelerNames = (projects: Project[]): string[] => [
  ...new Set(
    sortNewestFirst(projects).flatMap(({ travelerName }) => travelerName ?? []),
  ),
];
