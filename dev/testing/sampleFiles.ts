import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type SampleId, SAMPLES } from '../samples';

export const SAMPLE_BASE_URI = 'file:///samples';

/** Reads synchronously, so that the read also completes under Jest's fake timers. */
export const readSample = (id: SampleId): Uint8Array =>
  new Uint8Array(
    readFileSync(join(__dirname, '../samples', SAMPLES[id].fileName)),
  );
