import * as graphics from '@shopify/react-native-skia';

/** Skia's Jest setup backs this API with CanvasKit, so tests draw and read real pixels. */
export { graphics };
