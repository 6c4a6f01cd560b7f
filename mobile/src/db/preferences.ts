import { createStore } from 'zustand/vanilla';

import type { Context } from './context';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  textSize: string;
  guidePaused: boolean;
  marksShown: boolean;
  speciesGrid: boolean;
}

const KEY = 'preferences';
const DEFAULTS: Preferences = {
  theme: 'system',
  textSize: 'normal',
  guidePaused: false,
  marksShown: true,
  speciesGrid: false,
};

export function createPreferences({ storage }: Context) {
  const store = createStore<Preferences>(() => DEFAULTS);
  return {
    store,
    async load() {
      store.setState({ ...(await storage.read<Preferences>(KEY, (value) => value.theme)) });
    },
    set(changes: Partial<Preferences>) {
      store.setState(changes);
      return storage.write(KEY, store.getState());
    },
  };
}

export type PreferenceStore = ReturnType<typeof createPreferences>;
