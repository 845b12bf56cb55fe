import type { Size } from '@/types/geometry';
import type { Project, ProjectSource } from '@/types/project';

export const UNRENDERED_FIELDS = {
  status: 'draft',
  outputPath: null,
  outputWidth: null,
  outputHeight: null,
  outputBytes: null,
  verdict: null,
  savedAssetId: null,
} as const;

export const getSourceSize = ({
  sourceWidth,
  sourceHeight,
}: Pick<ProjectSource, 'sourceWidth' | 'sourceHeight'>): Size => ({
  width: sourceWidth,
  height: sourceHeight,
});

/** ISO timestamps in UTC sort as text, which is far faster on Hermes than `localeCompare`. */
export const sortNewestFirst = <Item extends { createdAt: string }>(
  items: Item[],
): Item[] =>
  [...items].sort(
    (first, second) =>
      Number(first.createdAt < second.createdAt) -
      Number(first.createdAt > second.createdAt),
  );

/** Applies `changes`, increments `revision` and resets `UNRENDERED_FIELDS`. */
export const reviseProject = <Revised extends Project>(
  project: Revised,
  changes: Partial<Revised>,
): Revised => ({
  ...project,
  ...changes,
  ...UNRENDERED_FIELDS,
  revision: project.revision + 1,
  updatedAt: new Date().toISOString(),
});
