import { useEffect, useId } from 'react';
import { create } from 'zustand';

import { QuestionDialog } from './QuestionDialog';
import { ToastBanner } from './ToastBanner';

const useLayers = create<string[]>(() => []);

/**
 * Shows toasts and questions. The root has one and so does each overlay; only the newest speaks,
 * as it covers the others.
 */
export function Messages() {
  const id = useId();
  const onTop = useLayers((layers) => layers[layers.length - 1] === id);

  useEffect(() => {
    useLayers.setState((layers) => [...layers, id], true);
    return () => useLayers.setState((layers) => layers.filter((layer) => layer !== id), true);
  }, [id]);

  if (!onTop) return null;
  return (
    <>
      <ToastBanner />
      <QuestionDialog />
    </>
  );
}
