import type { ComponentProps } from 'react';

import { OneFieldSheet } from '~/components/forms/OneFieldForm';
import { useUnfinishedText } from '~/hooks/staff/useUnfinishedText';

interface Props extends ComponentProps<typeof OneFieldSheet> {
  keptAs: string;
  /** Tells whether the text was used. Until it is, it stays on the device. */
  onSubmit: (text: string) => Promise<boolean>;
}

export function UnfinishedTextSheet({ keptAs, initial, onSubmit, ...sheet }: Props) {
  const typed = useUnfinishedText(keptAs);
  return (
    <OneFieldSheet
      {...sheet}
      initial={typed.text ?? initial}
      onChangeText={typed.keep}
      onSubmit={async (text) => (await onSubmit(text)) && typed.forget()}
    />
  );
}
