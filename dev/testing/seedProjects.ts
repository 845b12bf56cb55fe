import { createActionContext } from '@/actions/context';
import { detectSubject } from '@/actions/detectSubject';
import { importPhoto } from '@/actions/importPhoto';
import { judgeProject } from '@/actions/judgeProject';
import { refreshThumbnail } from '@/actions/renderProject';
import { startApp } from '@/actions/startApp';
import type {
  PassportProject,
  Project,
  ProjectKind,
  VisaProject,
} from '@/types/project';
import type { Settings } from '@/types/settings';
import type { Traveler } from '@/types/traveler';

import type { SampleId } from '../samples';
import {
  createTestServices,
  getSamplePhoto,
  type TestServices,
} from './createTestServices';

export const DEFAULT_TRAVELER_ID = 'traveler-1';

export interface SeedOptions {
  kind?: ProjectKind;
  /** By default the portrait or the passport, to match `kind`. */
  sampleId?: SampleId;
  /** Whether the project has been rendered and judged, as Preview does. */
  isJudged?: boolean;
  /** `travelerId` defaults to `DEFAULT_TRAVELER_ID`. */
  fields?: Partial<
    Omit<PassportProject, 'id' | 'kind' | 'adjust' | 'detection'>
  >;
}

interface ProjectTemplate {
  project: Project;
  files: Map<string, Uint8Array>;
}

const templates = new Map<string, ProjectTemplate>();

/** Imports a sample and runs the editor's initial actions. It needs real timers, so call it before `renderApp`. */
const createTemplate = async (
  kind: ProjectKind,
  sampleId: SampleId,
  isJudged: boolean,
): Promise<ProjectTemplate> => {
  const context = createActionContext(createTestServices());
  const { projects, services } = context;
  await startApp(context);
  const id = (await importPhoto(context, getSamplePhoto(sampleId), { kind }))!;
  await detectSubject(context, id);
  if (isJudged) await judgeProject(context, id);
  await refreshThumbnail(context, id);
  return {
    project: projects.getState()[id]!,
    files: services.fileSystem.files,
  };
};

const storeRecord = (
  { storage }: TestServices,
  key: string,
  value: unknown,
): void => {
  const version = key.startsWith('projects/') ? 2 : 1;
  storage.entries.set(key, JSON.stringify({ version, value }));
};

export const seedTraveler = (
  services: TestServices,
  {
    id = DEFAULT_TRAVELER_ID,
    createdAt = new Date().toISOString(),
    typedName = null,
  }: Partial<Traveler> = {},
): void =>
  storeRecord(services, `travelers/${id}`, { id, createdAt, typedName });

/** Stores a draft whose subject is already detected. Each sample is processed once per test file. */
export const seedProject = async (
  services: TestServices,
  {
    kind = 'visa',
    sampleId = kind === 'visa' ? 'portrait' : 'passport',
    isJudged = false,
    fields,
  }: SeedOptions = {},
): Promise<Project> => {
  const key = `${kind}/${sampleId}/${isJudged}`;
  const template =
    templates.get(key) ?? (await createTemplate(kind, sampleId, isJudged));
  templates.set(key, template);

  // The id is also part of each file's path.
  const id = services.device.createId();
  const replaceId = (text: string): string =>
    text.replaceAll(template.project.id, id);
  for (const [path, bytes] of template.files)
    services.fileSystem.files.set(replaceId(path), bytes);
  const project: Project = {
    ...JSON.parse(replaceId(JSON.stringify(template.project))),
    travelerId: DEFAULT_TRAVELER_ID,
    ...fields,
  };
  storeRecord(services, `projects/${id}`, project);
  return project;
};

export const seedSettings = (
  services: TestServices,
  settings: Partial<Settings>,
): void =>
  Object.entries(settings).forEach(([name, value]) =>
    storeRecord(services, `settings/${name}`, value),
  );

/** Returns the projects as the next launch would load them, oldest record first. */
export const getStoredProjects = ({ storage }: TestServices): Project[] =>
  [...storage.entries]
    .filter(([key]) => key.startsWith('projects/'))
    .map(([, text]) => JSON.parse(text).value);

const getOnlyProject = (services: TestServices, kind: ProjectKind): Project => {
  const projects = getStoredProjects(services).filter(
    (project) => project.kind === kind,
  );
  if (projects.length !== 1) {
    throw new Error(`Expected 1 ${kind} project, found ${projects.length}`);
  }
  return projects[0]!;
};

export const getStoredVisa = (services: TestServices): VisaProject =>
  getOnlyProject(services, 'visa') as VisaProject;

export const getStoredPassport = (services: TestServices): PassportProject =>
  getOnlyProject(services, 'passport') as PassportProject;
