import * as z from 'zod/mini';

import { CROWN_STATUSES } from '@/types/visa';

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
  crownStatus: z.enum(CROWN_STATUSES),
  eyeCenter: pointSchema,
  chin: pointSchema,
  sides: z.tuple([pointSchema, pointSchema]),
  rollDeg: z.number(),
  yawDeg: z.nullable(z.number()),
  pitchDeg: z.nullable(z.number()),
});
