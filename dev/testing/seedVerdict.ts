import { CHECKS_VERSION } from '@/helpers/verdict';
import type { CheckResult, Inspection } from '@/types/checks';
import type { Project } from '@/types/project';

import type { TestServices } from './createTestServices';
import { type SeedOptions, seedProject } from './seedProjects';

export const PASSED_CHECKS: CheckResult[] = [
  { topic: 'resolution', status: 'passed' },
  { topic: 'sharpness', status: 'passed' },
];

/** Stores a rendered project with `inspection` as its current verdict, regardless of its pixels. */
export const seedVerdict = (
  services: TestServices,
  inspection: Partial<Inspection>,
  { fields, ...options }: SeedOptions = {},
): Promise<Project> => {
  const revision = 1;
  const verdict = {
    checks: PASSED_CHECKS,
    ...inspection,
    revision,
    checksVersion: CHECKS_VERSION,
  };
  return seedProject(services, {
    ...options,
    isJudged: true,
    fields: { ...fields, revision, verdict },
  });
};
