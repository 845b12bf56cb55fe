import * as z from 'zod/mini';

import type { Project } from '@/types/project';

import { colorSpaceSchema } from './color.schema';
import { lengthSchema, rectSchema } from './geometry.schema';
import { pageSchema, passportAdjustSchema } from './passport.schema';
import { verdictSchema } from './verdict.schema';
import { headSchema, visaAdjustSchema } from './visa.schema';

const unfinishedDetectionSchema = z.object({
  status: z.enum(['pending', 'failed']),
});

const commonFields = {
  id: z.string(),
  travelerId: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  status: z.enum(['draft', 'shared', 'saved']),
  revision: z.int(),
  byteLimit: z.enum(['default', 'small']),
  sourcePath: z.string(),
  sourceWidth: lengthSchema,
  sourceHeight: lengthSchema,
  sourceColorSpace: colorSpaceSchema,
  guideFrame: z.nullable(rectSchema),
  thumbnailPath: z.nullable(z.string()),
  outputPath: z.nullable(z.string()),
  outputWidth: z.nullable(lengthSchema),
  outputHeight: z.nullable(lengthSchema),
  outputBytes: z.nullable(lengthSchema),
  verdict: z.nullable(verdictSchema),
  savedAssetId: z.nullable(z.string()),
  firstExportedAt: z.nullable(z.iso.datetime()),
  freeExportNumber: z.nullable(z.int().check(z.positive())),
};

const visaProjectSchema = z.object({
  ...commonFields,
  kind: z.literal('visa'),
  adjust: visaAdjustSchema,
  detection: z.union([
    z.object({ status: z.literal('done'), heads: z.array(headSchema) }),
    unfinishedDetectionSchema,
  ]),
});

const passportProjectSchema = z.object({
  ...commonFields,
  kind: z.literal('passport'),
  adjust: passportAdjustSchema,
  detection: z.union([
    z.object({ status: z.literal('done'), page: z.nullable(pageSchema) }),
    unfinishedDetectionSchema,
  ]),
  holder: z.nullable(
    z.object({
      surname: z.string(),
      givenNames: z.string(),
      birthDate: z.nullable(z.string()),
    }),
  ),
});

export const projectSchema: z.ZodMiniType<Project> = z.discriminatedUnion(
  'kind',
  [visaProjectSchema, passportProjectSchema],
);
