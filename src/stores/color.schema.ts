import * as z from 'zod/mini';

const coefficient = z.number();

const rgbProfileSchema = z.object({
  transfer: z.union([
    z.literal('srgb'),
    z.record(z.enum(['g', 'a', 'b', 'c', 'd', 'e', 'f']), coefficient),
  ]),
  toSrgb: z.tuple([
    coefficient,
    coefficient,
    coefficient,
    coefficient,
    coefficient,
    coefficient,
    coefficient,
    coefficient,
    coefficient,
  ]),
});

export const colorSpaceSchema = z.union([
  z.enum(['srgb', 'display-p3']),
  rgbProfileSchema,
]);
