import type { Problem } from '@/types/checks';
import { type Project, PROJECT_KINDS, type ProjectKind } from '@/types/project';
import type { TravelerProfile } from '@/types/traveler';

import { getUnconfirmedHolder } from './passportHolder';
import { getNextStep, listLatestProjects } from './travelers';
import { getCurrentVerdict, getWorstProblem } from './verdict';

/** What the user should resolve before uploading a project's current JPG. */
export type ProjectAlert =
  { type: 'problem'; problem: Problem } | { type: 'unconfirmedHolder' };

type ProjectIssue =
  ProjectAlert | { type: 'failed'; error: unknown } | { type: 'unchecked' };

export type FileIssue = { traveler: TravelerProfile; kind: ProjectKind } & (
  { type: 'missing' } | (ProjectIssue & { projectId: string })
);

export type TravelerState = 'attention' | 'unfinished' | 'unchecked' | 'ready';

export const getProjectAlert = (
  project: Project,
  today: Date,
): ProjectAlert | null => {
  const problem = getWorstProblem(project, today);
  if (problem) return { type: 'problem', problem };
  return getUnconfirmedHolder(project) && { type: 'unconfirmedHolder' };
};

/** Returns whether the current JPG has a verdict in which no check was skipped. */
const isFullyChecked = (project: Project): boolean =>
  getCurrentVerdict(project)?.checks.every(
    ({ status }) => status !== 'skipped',
  ) ?? false;

/** `ready` requires that both latest files are exported and have passed every check. */
export const getTravelerState = (
  traveler: TravelerProfile,
  today: Date,
): TravelerState => {
  const projects = listLatestProjects(traveler);
  if (projects.some((project) => getProjectAlert(project, today)))
    return 'attention';
  if (getNextStep(traveler).type !== 'formGuide') return 'unfinished';
  return projects.every(isFullyChecked) ? 'ready' : 'unchecked';
};

const getProjectIssue = (
  project: Project,
  errors: ReadonlyMap<string, unknown>,
  today: Date,
): ProjectIssue | null => {
  if (errors.has(project.id))
    return { type: 'failed', error: errors.get(project.id) };
  const alert = getProjectAlert(project, today);
  if (alert) return alert;
  return isFullyChecked(project) ? null : { type: 'unchecked' };
};

/** Returns at most one issue per latest file. `errors` holds the render errors by project id. */
export const getFileIssues = (
  travelers: TravelerProfile[],
  errors: ReadonlyMap<string, unknown>,
  today: Date,
): FileIssue[] =>
  travelers.flatMap((traveler) =>
    PROJECT_KINDS.flatMap((kind): FileIssue[] => {
      const project = traveler.latestProjects[kind];
      if (!project) return [{ traveler, kind, type: 'missing' }];
      const issue = getProjectIssue(project, errors, today);
      return issue ? [{ traveler, kind, projectId: project.id, ...issue }] : [];
    }),
  );
