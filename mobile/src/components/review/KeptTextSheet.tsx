import type { ComponentProps } from 'react';

import { OneFieldSheet } from '~/components/forms/OneFieldForm';
import { useKeptText } from '~/hooks/staff/useKeptText';

interface Props extends ComponentProps<typeof OneFieldSheet> {
  keptAs: string;
  /** Tells whether the text was used. Until it is, it stays on the device. */
  onSubmit: (text: string) => Promise<boolean>;
}

export function KeptTextSheet({ keptAs, initial, onSubmit, ...sheet }: Props) {
  const typed = useKeptText(keptAs);
  return (
    <OneFieldSheet
      {...sheet}
      initial={typed.text ?? initial}
      onChangeText={typed.keep}
      onSubmit={async (text) => (await onSubmit(text)) && typed.forget()}
    />
  );
}
