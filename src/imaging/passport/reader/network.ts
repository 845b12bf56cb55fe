/** A fully connected layer. `weights` has one row per input, with one value per output. */
export interface Layer {
  weights: Float32Array;
  biases: Float32Array;
}

/** A layer as networks.json stores it: `weights` is Base64 of signed bytes, in units of `scale`. */
export interface StoredLayer {
  weights: string;
  scale: number;
  biases: number[];
}

export const decodeLayer = ({ weights, scale, biases }: StoredLayer): Layer => {
  const bytes = atob(weights);
  const values = new Float32Array(bytes.length);
  for (let index = 0; index < values.length; index++) {
    values[index] = scale * ((bytes.charCodeAt(index) << 24) >> 24);
  }
  return { weights: values, biases: Float32Array.from(biases) };
};

/** Applies ReLU to `input`, then the layer. */
export const applyLayer = (
  input: Float32Array,
  { weights, biases }: Layer,
): Float32Array => {
  const output = biases.slice();
  const outputCount = output.length;
  const activeIndices: number[] = [];
  for (let index = 0; index < input.length; index++) {
    if (input[index]! > 0) activeIndices.push(index);
  }
  const activeCount = activeIndices.length;
  // Four inputs per pass over `output` save three quarters of its reads and writes.
  let position = 0;
  for (; position + 4 <= activeCount; position += 4) {
    const value0 = input[activeIndices[position]!]!;
    const value1 = input[activeIndices[position + 1]!]!;
    const value2 = input[activeIndices[position + 2]!]!;
    const value3 = input[activeIndices[position + 3]!]!;
    const offset0 = activeIndices[position]! * outputCount;
    const offset1 = activeIndices[position + 1]! * outputCount;
    const offset2 = activeIndices[position + 2]! * outputCount;
    const offset3 = activeIndices[position + 3]! * outputCount;
    for (let index = 0; index < outputCount; index++) {
      output[index]! +=
        value0 * weights[offset0 + index]! +
        value1 * weights[offset1 + index]! +
        value2 * weights[offset2 + index]! +
        value3 * weights[offset3 + index]!;
    }
  }
  for (; position < activeCount; position++) {
    const value = input[activeIndices[position]!]!;
    const offset = activeIndices[position]! * outputCount;
    for (let index = 0; index < outputCount; index++) {
      output[index]! += value * weights[offset + index]!;
    }
  }
  return output;
};

/** Evaluates a multilayer perceptron. */
export const applyNetwork = (
  layers: Layer[],
  input: Float32Array,
): Float32Array => layers.reduce(applyLayer, input);

export const applySoftmax = (logits: Float32Array): Float32Array => {
  const maxLogit = Math.max(...logits);
  const weights = logits.map((logit) => Math.exp(logit - maxLogit));
  const sum = weights.reduce((total, weight) => total + weight);
  return weights.map((weight) => weight / sum);
};
