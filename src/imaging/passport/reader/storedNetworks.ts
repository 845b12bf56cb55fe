import { decodeLayer, type Layer } from './network';
import STORED_NETWORKS from './networks.json';

type NetworkName = keyof typeof STORED_NETWORKS;

const networkCache: Partial<Record<NetworkName, Layer[]>> = {};

/** Decodes on first use, which keeps the work out of the app's launch. */
export const getNetwork = (name: NetworkName): Layer[] =>
  (networkCache[name] ??= STORED_NETWORKS[name].map(decodeLayer));
