import type { CanvasKit } from 'canvaskit-wasm';

import type { FaceApi } from '../faceNet';
import type { PreviewApi } from './previewApi';

declare global {
  interface Window {
    /** Defined by the script tag in index.html. */
    CanvasKitInit: () => Promise<CanvasKit>;
    /** Defined once face-api.js has loaded. */
    faceapi: FaceApi;
    /** Defined in the app's window once its services exist. */
    preview?: PreviewApi;
  }
}
