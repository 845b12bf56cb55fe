import { createActionContext } from '@/actions/context';
import { passportDetector, visaDetector } from '@/actions/detectSubject';
import { importPhoto } from '@/actions/importPhoto';
import { getPathStem } from '@/actions/projectFiles';
import { refreshThumbnail } from '@/actions/renderProject';
import type {
  PassportProject,
  Project,
  ProjectKind,
  VisaProject,
} from '@/types/project';
import type { Settings } from '@/types/settings';

import type { SampleId } from '../samples';
import {
  createTestServices,
  getSamplePhoto,
  type TestServices,
} from './createTestServices';

export interface SeedOptions {
  kind?: ProjectKind;
  /** By default the portrait or the passport, to match `kind`. */
  sampleId?: SampleId;
  fields?: Partial<Omit<Project, 'id' | 'kind' | 'adjust' | 'detection'>>;
}

interface ProjectTemplate {
  project: Project;
  source: Uint8Array;
  thumbnail: Uint8Array;
}

const templates = new Map<string, ProjectTemplate>();

/** Does what the first visit to an editor does. It needs real timers, so call it before `renderApp`. */
const createTemplate = async (
  kind: ProjectKind,
  sampleId: SampleId,
): Promise<ProjectTemplate> => {
  const context = createActionContext(createTestServices());
  const { projects, services } = context;
  await projects.load();
  const id = await importPhoto(context, getSamplePhoto(sampleId), { kind });
  const imported = projects.getState()[id]!;
  if (imported.kind === 'visa') {
    const detection = await visaDetector.detectSubject(context, imported);
    const adjust = visaDetector.proposeAdjust(imported, detection);
    await projects.saveProject({ ...imported, detection, adjust });
  } else {
    const detection = await passportDetector.detectSubject(context, imported);
    const adjust = passportDetector.proposeAdjust(imported, detection);
    await projects.saveProject({ ...imported, detection, adjust });
  }
  await refreshThumbnail(context, id);
  const project = projects.getState()[id]!;
  return {
    project,
    source: await services.fileSystem.readFile(project.sourcePath),
    thumbnail: await services.fileSystem.readFile(project.thumbnailPath!),
  };
};

const storeRecord = (
  { storage }: TestServices,
  key: string,
  value: unknown,
): void => {
  storage.entries.set(key, JSON.stringify({ version: 1, value }));
};

/** Stores a draft whose subject is already detected. Each sample is processed once per test file. */
export const seedProject = async (
  services: TestServices,
  {
    kind = 'visa',
    sampleId = kind === 'visa' ? 'portrait' : 'passport',
    fields,
  }: SeedOptions = {},
): Promise<Project> => {
  const key = `${kind}/${sampleId}`;
  const template = templates.get(key) ?? (await createTemplate(kind, sampleId));
  templates.set(key, template);

  const identity = { id: services.device.createId(), revision: 0 };
  const sourcePath = `${getPathStem(identity, 'source')}.jpg`;
  const thumbnailPath = `${getPathStem(identity, 'thumbnail')}.jpg`;
  services.fileSystem.files.set(sourcePath, template.source);
  services.fileSystem.files.set(thumbnailPath, template.thumbnail);
  const project = {
    ...template.project,
    ...identity,
    sourcePath,
    thumbnailPath,
    ...fields,
  };
  storeRecord(services, `projects/${project.id}`, project);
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
