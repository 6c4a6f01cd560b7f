import { createAnimalKey, createTrackKey, type KeyQuestion } from '@field-guide/core/key/key';
import { useMemo, useState } from 'react';

import { useGuide } from '~/hooks/device';

import { askedIn, START, withAnswer } from './progress';
import type { Choice } from './words';

/** A child's way through the key, and the ranking that their answers give. */
export function useKey(month: number) {
  const species = useGuide((guide) => guide.species);
  const media = useGuide((guide) => guide.media);
  const [progress, setProgress] = useState(START);
  /** The step that the child chose, in place of the one that the key would take next. */
  const [held, setHeld] = useState<KeyQuestion | 'matches' | null>(null);
  const [hasMoved, setHasMoved] = useState(false);
  const { isTrack, answers } = progress;

  const rank = useMemo(
    () => (isTrack ? createTrackKey(species, media) : createAnimalKey(species, media)),
    [isTrack, species, media],
  );
  const ranking = useMemo(() => rank(answers, month), [rank, answers, month]);
  const question = held === 'matches' ? undefined : (held ?? ranking.next);
  const asked = askedIn(progress);
  const previous =
    question && asked.includes(question) ? asked[asked.indexOf(question) - 1] : asked.at(-1);

  function goTo(step: typeof held) {
    setHeld(step);
    setHasMoved(true);
  }

  return {
    ...ranking,
    progress,
    /** Undefined when the matches have the screen. */
    question,
    previous,
    hasMoved,
    goTo,
    change(about: KeyQuestion, choices: readonly Choice[]) {
      setProgress(withAnswer(progress, about, choices));
      setHeld(about);
    },
    answer(about: KeyQuestion, choices: readonly Choice[]) {
      setProgress(withAnswer(progress, about, choices));
      goTo(null);
    },
    startOver() {
      setProgress(START);
      goTo(null);
    },
  };
}
