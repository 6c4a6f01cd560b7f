import { createContext } from 'react';

/**
 * Finds how much of a stored form its screen can show. After each crash the form is opened again:
 * whole, then without each field in turn, then blank. What is stored stays until the next change.
 */
export function createFormRescue() {
  const crashesByForm = new Map<string, number>();
  let lastOpened: { key: string; fieldCount: number } | null = null;

  return {
    /** The stored values to open the form with, this time. */
    valuesToTry<Values extends object>(key: string, stored: Values): Partial<Values> {
      const fields = Object.entries(stored);
      lastOpened = { key, fieldCount: fields.length };
      const suspect = (crashesByForm.get(key) ?? 0) - 2;
      if (suspect >= fields.length) return {};
      return Object.fromEntries(fields.filter((_, index) => index !== suspect)) as Partial<Values>;
    },

    /** The form works and has been changed, so earlier crashes say nothing of it. */
    noteChange(key: string) {
      crashesByForm.delete(key);
      lastOpened = { key, fieldCount: Infinity };
    },

    /** Whether the screen is worth drawing again. */
    noteCrash(): boolean {
      if (!lastOpened) return false;
      const { key, fieldCount } = lastOpened;
      lastOpened = null;
      const crashes = (crashesByForm.get(key) ?? 0) + 1;
      const hasTriedBlank = crashes > fieldCount + 2;
      crashesByForm.set(key, hasTriedBlank ? 0 : crashes);
      return !hasTriedBlank;
    },
  };
}

export type FormRescue = ReturnType<typeof createFormRescue>;

/** Each screen has its own. */
export const FormRescueContext = createContext(createFormRescue());
