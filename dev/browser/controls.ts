import { z } from 'zod';

import { PURCHASE_STATES, STORE_BEHAVIORS } from '../billing.fake';
import { SAMPLE_IDS } from '../samples';

const MAX_LIBRARY_SIZE = 50_000;

const delaySchema = z.coerce.number().min(0).default(0);

/** Each key is also the name of a query parameter. Delays are in milliseconds. */
export const controlsSchema = z.object({
  camera: z.enum(['granted', 'undetermined', 'denied']).default('granted'),
  cameraError: z.enum(['none', 'start', 'capture']).default('none'),
  library: z
    .enum(['granted', 'undetermined', 'limited', 'denied'])
    .default('granted'),
  addOnly: z.enum(['granted', 'denied']).default('granted'),
  librarySize: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_LIBRARY_SIZE)
    .default(SAMPLE_IDS.length),
  store: z.enum(STORE_BEHAVIORS).default('succeed'),
  storeDelay: delaySchema,
  priorPurchase: z.enum(PURCHASE_STATES).default('none'),
  // Expo's dev server responds to a `platform` parameter with that platform's manifest.
  os: z.enum(['ios', 'android']).default('ios'),
  fontScale: z.coerce.number().positive().default(1),
  operationDelay: delaySchema,
  failure: z
    .enum([
      'none',
      'photoList',
      'import',
      'detection',
      'render',
      'save',
      'storageLoad',
      'diskFull',
    ])
    .default('none'),
});

export type Controls = z.output<typeof controlsSchema>;

export const DEFAULT_CONTROLS: Controls = controlsSchema.parse({});

export const CONTROL_NAMES = controlsSchema.keyof().options;

/** Returns the query parameters of the controls that differ from their defaults. */
export const createControlsQuery = (controls: Controls): URLSearchParams =>
  new URLSearchParams(
    CONTROL_NAMES.filter(
      (name) => controls[name] !== DEFAULT_CONTROLS[name],
    ).map((name) => [name, String(controls[name])]),
  );
