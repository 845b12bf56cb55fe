import { createRandom, type Random } from '@dev/testing/passports/random';

import {
  applyLayer,
  type Layer,
  type StoredLayer,
} from '@/imaging/passport/reader/network';

export interface Example {
  input: Float32Array;
  /** Returns the loss's gradient with respect to the network's `output`. */
  getGradient(output: Float32Array): Float32Array;
}

const SEED = 1;
const BATCH_SIZE = 128;
const INITIAL_LEARNING_RATE = 0.003;
const WEIGHT_DECAY = 0.03;

/** Smaller gradients are skipped, which is most of them once an example is learned. */
const MIN_GRADIENT = 1e-3;

const ADAM = { beta1: 0.9, beta2: 0.99, epsilon: 1e-6 };

/** Uses He's uniform initialization, or zeros without `random`. */
const createLayers = (sizes: number[], random?: Random): Layer[] =>
  sizes.slice(1).map((outputCount, index) => ({
    weights: new Float32Array(sizes[index]! * outputCount).map(
      () => random?.nextOffset(Math.sqrt(6 / sizes[index]!)) ?? 0,
    ),
    biases: new Float32Array(outputCount),
  }));

/** Backpropagates one example and adds its gradient to `gradients`. */
const addGradients = (
  layers: Layer[],
  gradients: Layer[],
  example: Example,
): void => {
  const activations = [example.input];
  for (const layer of layers) {
    activations.push(applyLayer(activations.at(-1)!, layer));
  }
  let outputGradient = example.getGradient(activations.at(-1)!);
  for (let layerIndex = layers.length - 1; layerIndex >= 0; layerIndex--) {
    const input = activations[layerIndex]!;
    const { weights } = layers[layerIndex]!;
    const { weights: weightSums, biases: biasSums } = gradients[layerIndex]!;
    const inputGradient = new Float32Array(input.length);
    const outputCount = outputGradient.length;
    const activeIndices: number[] = [];
    for (let index = 0; index < outputCount; index++) {
      if (Math.abs(outputGradient[index]!) < MIN_GRADIENT) continue;
      activeIndices.push(index);
      biasSums[index]! += outputGradient[index]!;
    }
    if (activeIndices.length === 0) return;
    for (let inputIndex = 0; inputIndex < input.length; inputIndex++) {
      const value = input[inputIndex]!;
      if (value <= 0) continue;
      const offset = inputIndex * outputCount;
      let sum = 0;
      for (let position = 0; position < activeIndices.length; position++) {
        const index = activeIndices[position]!;
        const gradient = outputGradient[index]!;
        weightSums[offset + index]! += value * gradient;
        if (layerIndex > 0) sum += weights[offset + index]! * gradient;
      }
      inputGradient[inputIndex] = sum;
    }
    outputGradient = inputGradient;
  }
};

/** Takes one AdamW step on `values` and clears `gradients`. */
const updateValues = (
  values: Float32Array,
  [gradients, means, variances]: Float32Array[],
  learningRate: number,
): void => {
  for (let index = 0; index < values.length; index++) {
    const gradient = gradients![index]!;
    means![index]! += (1 - ADAM.beta1) * (gradient - means![index]!);
    variances![index]! +=
      (1 - ADAM.beta2) * (gradient * gradient - variances![index]!);
    const step =
      means![index]! / (Math.sqrt(variances![index]!) + ADAM.epsilon);
    values[index]! -= learningRate * (step + WEIGHT_DECAY * values[index]!);
  }
  gradients!.fill(0);
};

const encodeLayer = ({ weights, biases }: Layer): StoredLayer => {
  const scale =
    weights.reduce((max, weight) => Math.max(max, Math.abs(weight)), 0) / 127;
  const bytes = Int8Array.from(weights, (weight) => Math.round(weight / scale));
  return {
    weights: Buffer.from(bytes.buffer).toString('base64'),
    scale,
    biases: Array.from(biases, (bias) => Number(bias.toFixed(3))),
  };
};

/** Trains a perceptron with layers of `sizes` on `exampleCount` examples, at a linearly falling rate. */
export const trainNetwork = (
  sizes: number[],
  exampleCount: number,
  createExample: (random: Random) => Example,
): StoredLayer[] => {
  const random = createRandom(SEED);
  const layers = createLayers(sizes, random);
  const gradients = createLayers(sizes);
  const state = [gradients, createLayers(sizes), createLayers(sizes)];
  for (let exampleNumber = 1; exampleNumber <= exampleCount; exampleNumber++) {
    addGradients(layers, gradients, createExample(random));
    if (exampleNumber % BATCH_SIZE !== 0) continue;
    const learningRate =
      INITIAL_LEARNING_RATE * (1 - exampleNumber / exampleCount);
    layers.forEach((layer, layerIndex) => {
      for (const key of ['weights', 'biases'] as const) {
        const arrays = state.map(
          (stateLayers) => stateLayers[layerIndex]![key],
        );
        updateValues(layer[key], arrays, learningRate);
      }
    });
  }
  return layers.map(encodeLayer);
};
