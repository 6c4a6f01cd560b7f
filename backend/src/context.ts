import type { Point } from '@field-guide/core';

import type { Db } from './models/database';
import type { Settings } from './settings';

export type SendCode = (email: string, code: string, longCode: string) => Promise<void>;

/** All that a service needs of the world. */
export interface Context {
  settings: Settings;
  db: Db;
  mediaDir: string;
  now: () => Date;
  sendCode: SendCode;
  /** Writes a line to the terminal. */
  print: (line: string) => void;
  /** Null but in the demo. */
  demo: { position: Point } | null;
  close: () => void;
}
