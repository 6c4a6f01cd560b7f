import { useState } from 'react';

import { useDevice } from '~/hooks/device';
import { toastError } from '~/stores/toasts';

const PREFIX = 'unfinishedText/';

/** Text that is stored as it is typed, so that it outlasts a reload. Null while none is. */
export function useUnfinishedText(name: string) {
  const { screenState } = useDevice();
  const key = PREFIX + name;
  const [text, setText] = useState(() => {
    const stored = screenState.get(key);
    return typeof stored === 'string' ? stored : null;
  });
  return {
    text,
    keep(typed: string) {
      setText(typed);
      void screenState.set(key, typed).catch(toastError);
    },
    forget() {
      setText(null);
      void screenState.remove(key).catch(toastError);
    },
  };
}
