import type * as Native from './logStore';

const KEY = 'field-guide-error-log';

export const logStore: typeof Native.logStore = {
  read: () => localStorage.getItem(KEY),
  write: (text) => localStorage.setItem(KEY, text),
};
