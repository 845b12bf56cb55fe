import * as z from 'zod/mini';

export const lengthSchema = z.number().check(z.positive());

export const pointSchema = z.object({ x: z.number(), y: z.number() });

export const quadSchema = z.tuple([
  pointSchema,
  pointSchema,
  pointSchema,
  pointSchema,
]);

export const rectSchema = z.object({
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
});
