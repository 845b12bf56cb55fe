import * as z from 'zod/mini';

import { quadSchema } from './geometry.schema';

const quarterTurnsSchema = z.literal([0, 1, 2, 3]);

export const passportAdjustSchema = z.object({
  corners: quadSchema,
  quarterTurns: quarterTurnsSchema,
  brightness: z.number(),
});

export const pageSchema = z.object({
  corners: quadSchema,
  quarterTurns: quarterTurnsSchema,
  mrzCorners: quadSchema,
});
