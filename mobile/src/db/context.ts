import type { Ports } from './ports';
import type { Sections } from './storage/section';
import type { Storage } from './storage/storage';

/** What every part of the engine is built on. */
export interface Context extends Ports {
  storage: Storage;
  sections: Sections;
}
