// Trains the MRZ reader's two networks and writes networks.json. Every step is seeded.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createRange } from '@/helpers/math';

import { loadGraphics } from '../../bench/shared/graphics';
import { createTrainingBand } from './trainingBands';
import { trainAligner, trainClassifier } from './trainingExamples';

const OUTPUT_PATH = join(
  __dirname,
  '../../src/imaging/passport/reader/networks.json',
);

/** Above the seeds of the tests and of the benchmark's generated pages. */
const FIRST_BAND_SEED = 1_000_000;
const BAND_COUNT = 3000;

void loadGraphics().then((graphics) => {
  const bands = createRange(BAND_COUNT).map((index) =>
    createTrainingBand(graphics, FIRST_BAND_SEED + index),
  );
  const networks = {
    aligner: trainAligner(bands),
    classifier: trainClassifier(bands),
  };
  writeFileSync(OUTPUT_PATH, JSON.stringify(networks));
});
