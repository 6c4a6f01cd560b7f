import { useLayoutEffect, useState } from 'react';

/**
 * Props for a text input. A layer over another gets its owner's state one commit late, and a phone
 * would put the old text back meanwhile and move the cursor. So what was typed stands in for it.
 */
export function useTypedText(value: string | undefined, onChange?: (text: string) => void) {
  const [typed, setTyped] = useState<string | null>(null);
  // It must last exactly one commit.
  useLayoutEffect(() => setTyped(null), [typed]);
  return {
    value: value === undefined ? undefined : (typed ?? value),
    onChangeText(text: string) {
      setTyped(text);
      onChange?.(text);
    },
  };
}
