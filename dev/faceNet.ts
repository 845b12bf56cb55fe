import type { SkImage } from '@shopify/react-native-skia';
import type * as FaceApiModule from '@vladmandic/face-api';

import { samplePixels, type Transform } from '@/imaging/raster';
import type { Graphics } from '@/types/graphics';

export type FaceApi = typeof FaceApiModule;

export interface NetInput {
  faceApi: FaceApi;
  graphics: Graphics;
  image: SkImage;
}

/** Calls `runInference` with the RGB tensor of `image` after `transform`, and disposes the tensor. */
export const runNet = async <Result>(
  { faceApi, graphics, image }: NetInput,
  transform: Transform,
  runInference: (tensor: FaceApiModule.TNetInput) => PromiseLike<Result>,
): Promise<Result> => {
  const { data, width, height } = samplePixels(graphics, image, transform);
  const rgb = data.filter((_, index) => index % 4 !== 3);
  const tensor = faceApi.tf.tensor3d(rgb, [height, width, 3]);
  try {
    return await runInference(tensor);
  } finally {
    tensor.dispose();
  }
};
