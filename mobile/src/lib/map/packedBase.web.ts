import { laterScript } from '../laterScript';
import type * as Native from './packedBase';

const script = laterScript(async () => (await import('../../../assets/basemap.json')).default);

export const packedBase: typeof Native.packedBase = () => script.loaded()!;

export const usePackedBase: typeof Native.usePackedBase = script.useScript;

export const loadBaseMap: typeof Native.loadBaseMap = script.load;

// A service worker has its own copy. There is none yet on a first visit, or ever over plain HTTP.
export const keepBaseMap: typeof Native.keepBaseMap = () => {
  if (!navigator.serviceWorker?.controller) void loadBaseMap();
};
