import * as z from 'zod/mini';

const value = z.number();

const rgbProfileSchema = z.object({
  transfer: z.union([
    z.literal('srgb'),
    z.record(z.enum(['g', 'a', 'b', 'c', 'd', 'e', 'f']), value),
  ]),
  toSrgb: z.tuple([
    value,
    value,
    value,
    value,
    value,
    value,
    value,
    value,
    value,
  ]),
});

export const colorSpaceSchema = z.union([
  z.enum(['srgb', 'display-p3']),
  rgbProfileSchema,
]);
