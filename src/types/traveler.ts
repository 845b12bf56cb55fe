import type { PassportHolder } from './mrz';
import type { Project, ProjectKind } from './project';

export interface Traveler {
  id: string;
  createdAt: string;
  /** The name that the user typed. Without one, the name comes from the traveler's passport. */
  typedName: string | null;
}

/** A traveler with the fields derived from their projects. */
export interface TravelerProfile extends Traveler {
  /** The position in the list of travelers, from 1. */
  number: number;
  /** The typed name, or the given names, with the surname where they are ambiguous. */
  name: string | null;
  /** The typed name, or the given names and the surname. */
  fullName: string | null;
  holder: PassportHolder | null;
  /** Newest first. */
  projects: Project[];
  latestProjects: Partial<Record<ProjectKind, Project>>;
}

export type NextStep =
  | { type: 'create'; kind: ProjectKind }
  /** The project's current JPG has been neither saved nor shared. */
  | { type: 'finish'; project: Project }
  | { type: 'formGuide' };
