import * as z from 'zod/mini';

export const colorSpaceSchema = z.enum(['srgb', 'display-p3']);
