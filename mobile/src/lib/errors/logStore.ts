import { File, Paths } from 'expo-file-system';

import type { LogStore } from './errorLog';

const logFile = () => new File(Paths.document, 'error-log.json');

export const logStore: LogStore = {
  read: () => (logFile().exists ? logFile().textSync() : null),
  write: (text) => logFile().write(text),
};
