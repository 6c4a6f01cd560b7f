/** Gives a function that starts a waiting new release. Phones update through their store. */
export function useAppUpdate(): (() => void) | null {
  return null;
}
