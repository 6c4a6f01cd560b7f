import type { Spelling } from '~/db/names/take';
import { useDevice, useScreenState } from '~/hooks/device';
import type { Sitting } from '~/lib/names/sitting';
import { toastError } from '~/stores/toasts';

const SITTING = 'names/sitting';
const spellingKeyOf = (step: string) => `names/spelling/${step}`;

/** Until the keeper has said whether it goes on the page, the audience decides. */
type TypedSpelling = Omit<Spelling, 'goesOnPage'> & Partial<Spelling>;

/** The sitting that is under way. It is stored at each change. */
export function useSitting() {
  const { screenState } = useDevice();
  const sitting = useScreenState<Sitting>(SITTING);
  const stored = () => screenState.get<Sitting>(SITTING);

  function begin(next: Sitting | undefined) {
    // A spelling whose take was not kept stays, for a later sitting.
    const sent = Object.keys(stored()?.kept ?? {}).filter((step) => !next?.kept[step]);
    const removals = sent.map((step) => screenState.remove(spellingKeyOf(step)));
    Promise.all([...removals, screenState.set(SITTING, next)]).catch(toastError);
  }

  function change(changes: Partial<Sitting>) {
    const last = stored();
    if (last) begin({ ...last, ...changes });
  }

  return { sitting, begin, change, end: () => begin(undefined) };
}

/** A step's spelling, stored as it is typed. `saved` is what the guide has. */
export function useTypedSpelling(step: string, saved: string) {
  const { screenState } = useDevice();
  const key = spellingKeyOf(step);
  const typed = useScreenState<TypedSpelling>(key) ?? { text: saved, was: saved };
  const change = (changes: Partial<Spelling>) =>
    void screenState.set(key, { ...typed, ...changes }).catch(toastError);
  return { typed, change };
}
