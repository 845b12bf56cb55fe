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
  const values: number[] = [];
  const offsets: number[] = [];
  for (let index = 0; index < input.length; index++) {
    if (input[index]! <= 0) continue;
    values.push(input[index]!);
    offsets.push(index * outputCount);
  }
  // Four inputs per pass over `output` save three quarters of its reads and writes.
  for (let first = 0; first < values.length; first += 4) {
    const [value0 = 0, value1 = 0, value2 = 0, value3 = 0] = values.slice(
      first,
      first + 4,
    );
    const [offset0 = 0, offset1 = 0, offset2 = 0, offset3 = 0] = offsets.slice(
      first,
      first + 4,
    );
    for (let index = 0; index < outputCount; index++) {
      output[index]! +=
        value0 * weights[offset0 + index]! +
        value1 * weights[offset1 + index]! +
        value2 * weights[offset2 + index]! +
        value3 * weights[offset3 + index]!;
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
