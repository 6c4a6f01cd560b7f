import { replace, upToDate } from '../platform/files';
import type { LogStore } from './errorLog';

const LOG_FILE = 'error-log.json';

export const logStore: LogStore = {
  read() {
    const file = upToDate(LOG_FILE);
    return file.exists ? file.textSync() : null;
  },
  write: (text) => replace(LOG_FILE, (partial) => partial.write(text)),
};
