import * as z from 'zod/mini';

import { CHECK_TOPICS, REMEDIES, type Verdict, WARNINGS } from '@/types/checks';
import { MRZ_FAILURE_CAUSES } from '@/types/mrz';

import { rectSchema } from './geometry.schema';

const topicSchema = z.enum(CHECK_TOPICS);

const checkResultSchema = z.discriminatedUnion('status', [
  z.object({ topic: topicSchema, status: z.enum(['passed', 'skipped']) }),
  z.object({
    topic: topicSchema,
    status: z.literal('warning'),
    warning: z.enum(WARNINGS),
    remedy: z.enum(REMEDIES),
    region: z.optional(rectSchema),
    cause: z.optional(z.enum(MRZ_FAILURE_CAUSES)),
  }),
]);

export const verdictSchema: z.ZodMiniType<Verdict> = z.object({
  revision: z.int(),
  checksVersion: z.int(),
  checks: z.array(checkResultSchema),
  mrz: z.optional(z.tuple([z.string(), z.string()])),
  suggestsSmallerHead: z.optional(z.boolean()),
});
