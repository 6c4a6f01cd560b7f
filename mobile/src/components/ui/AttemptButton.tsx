import type { ComponentProps } from 'react';

import { useAttempt } from '~/hooks/useAttempt';

import { Button } from './Button';
import { Notice } from './Notice';

type Props = Omit<ComponentProps<typeof Button>, 'onPress' | 'busy'> & {
  work: () => Promise<unknown>;
};

/** A button for work that may fail. It is busy meanwhile, and a failure's cause shows above it. */
export function AttemptButton({ work, ...button }: Props) {
  const { attempt, busy, problem } = useAttempt();
  return (
    <>
      {problem && <Notice tone="bad" message={problem} />}
      <Button {...button} busy={busy} onPress={() => attempt(work)} />
    </>
  );
}
