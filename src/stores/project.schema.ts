import * as z from 'zod/mini';

import type { Project } from '@/types/project';

const pointSchema = z.object({ x: z.number(), y: z.number() });
const quadSchema = z.tuple([
  pointSchema,
  pointSchema,
  pointSchema,
  pointSchema,
]);
const lengthSchema = z.number().check(z.positive());
const quarterTurnsSchema = z.literal([0, 1, 2, 3]);

const commonFields = {
  id: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  status: z.enum(['draft', 'saved']),
  revision: z.int(),
  sourcePath: z.string(),
  sourceWidth: lengthSchema,
  sourceHeight: lengthSchema,
  sourceColorSpace: z.enum(['srgb', 'display-p3']),
  guideFrame: z.nullable(
    z.object({
      left: z.number(),
      top: z.number(),
      width: lengthSchema,
      height: lengthSchema,
    }),
  ),
  thumbnailPath: z.nullable(z.string()),
  outputPath: z.nullable(z.string()),
  outputWidth: z.nullable(lengthSchema),
  outputHeight: z.nullable(lengthSchema),
  outputBytes: z.nullable(lengthSchema),
  savedAssetId: z.nullable(z.string()),
  travelerName: z._default(z.nullable(z.string()), null),
  firstExportedAt: z.nullable(z.iso.datetime()),
  freeExportNumber: z.nullable(z.int().check(z.positive())),
};

const visaProjectSchema = z.object({
  ...commonFields,
  kind: z.literal('visa'),
  adjust: z.object({
    scale: lengthSchema,
    offsetX: z.number(),
    offsetY: z.number(),
    rotationDeg: z.number(),
    faceFound: z.boolean(),
  }),
  detection: z.nullable(
    z.object({
      head: z.nullable(
        z.object({
          crown: pointSchema,
          eyeCenter: pointSchema,
          chin: pointSchema,
          rollDeg: z.number(),
        }),
      ),
      faceCount: z.int(),
    }),
  ),
});

const passportProjectSchema = z.object({
  ...commonFields,
  kind: z.literal('passport'),
  adjust: z.object({
    corners: quadSchema,
    quarterTurns: quarterTurnsSchema,
    brightness: z.number(),
  }),
  detection: z.nullable(
    z.object({
      page: z.nullable(
        z.object({
          corners: quadSchema,
          quarterTurns: quarterTurnsSchema,
          mrzCorners: quadSchema,
        }),
      ),
    }),
  ),
});

export const projectSchema: z.ZodMiniType<Project> = z.discriminatedUnion(
  'kind',
  [visaProjectSchema, passportProjectSchema],
);
