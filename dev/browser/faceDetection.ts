import type { Graphics } from '@/types/graphics';
import type { FaceDetectionService, FileSystemService } from '@/types/services';

import { createFakeFaceDetection, getFaceNets } from '../faceDetection.fake';
import type { FaceApi } from '../faceNet';
import { VENDOR_URL } from './files';

/** Functions of face-api's TensorFlow.js bundle that its declarations omit. */
interface WasmBackend {
  setWasmPaths(prefix: string): void;
  setBackend(name: 'wasm'): Promise<boolean>;
}

const loadScript = (src: string): Promise<void> =>
  new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement('script'), { src });
    script.onload = () => resolve();
    script.onerror = () => reject(new Error(`Cannot load script ${src}`));
    document.head.append(script);
  });

const loadFaceApi = async (): Promise<FaceApi> => {
  await loadScript(`${VENDOR_URL}/face-api.js`);
  const faceApi = window.faceapi;
  const backend = faceApi.tf as unknown as WasmBackend;
  backend.setWasmPaths(`${VENDOR_URL}/`);
  await backend.setBackend('wasm');
  await Promise.all(
    getFaceNets(faceApi).map((net) => net.loadFromUri(VENDOR_URL)),
  );
  return faceApi;
};

/** Loads face-api and its weights on the first detection. */
export const createLazyFaceDetection = (dependencies: {
  graphics: Graphics;
  fileSystem: FileSystemService;
}): FaceDetectionService => {
  let faceApiPromise: Promise<FaceApi> | undefined;
  return {
    detectFaces: async (path) => {
      faceApiPromise ??= loadFaceApi();
      return createFakeFaceDetection({
        ...dependencies,
        faceApi: await faceApiPromise,
      }).detectFaces(path);
    },
  };
};
