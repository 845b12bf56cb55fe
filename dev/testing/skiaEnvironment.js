const initCanvasKit = require('canvaskit-wasm/full');
const { TestEnvironment } = require('jest-environment-node');

/** Tests do not dispose every image, and CanvasKit's heap ends at 2 GB. */
const MAX_HEAP_BYTES = 512 * 1024 * 1024;

let canvasKit;

/** Skia's Jest environment, but the test files of a worker share one compiled and optimized CanvasKit. */
module.exports = class SkiaEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    if (!canvasKit || canvasKit.HEAPU8.length > MAX_HEAP_BYTES) {
      canvasKit = await initCanvasKit();
    }
    this.global.CanvasKit = canvasKit;
  }
};
