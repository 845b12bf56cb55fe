import * as z from 'zod/mini';

import { lengthSchema, pointSchema } from './geometry.schema';

export const visaAdjustSchema = z.object({
  scale: lengthSchema,
  offsetX: z.number(),
  offsetY: z.number(),
  rotationDeg: z.number(),
  faceFound: z.boolean(),
});

export const headSchema = z.object({
  crown: pointSchema,
  eyeCenter: pointSchema,
  chin: pointSchema,
  rollDeg: z.number(),
});
