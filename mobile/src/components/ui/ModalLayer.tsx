import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal } from 'react-native';

import { closeTopLayer, removeLayer, showLayer, useLayerStore } from '~/stores/layers';
import { ThemeScope } from '~/theme/theme';

import { LayerStack } from './LayerStack';
import { GestureRoot } from './touch';

export interface LayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Only the lowest layer is a modal, and the others are drawn inside it, under its contexts. On iOS,
 * closing a modal that has another above it can leave an unseen view that takes every touch.
 */
export function ModalLayer({ label, onClose, children }: LayerProps) {
  const id = useId();
  const isLowest = useLayerStore(({ layers }) => layers[0]?.id === id);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id]);
  useLayoutEffect(
    () => showLayer({ id, label, onClose, children }),
    [id, label, onClose, children],
  );

  if (!isLowest) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // iOS refuses to open a modal while the last one fades out.
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={closeTopLayer}
    >
      <GestureRoot>
        <ThemeScope>
          <LayerStack>{children}</LayerStack>
        </ThemeScope>
      </GestureRoot>
    </Modal>
  );
}
