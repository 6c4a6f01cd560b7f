import { useId, useLayoutEffect } from 'react';
import { Modal } from 'react-native';
import { create } from 'zustand';

import { ThemeScope } from '~/theme/theme';

import type * as Native from './ModalLayer';

/** The ids of the open layers, from the bottom up. */
const useOpenLayers = create<string[]>(() => []);

/** In a browser a modal is a plain element, which holds the focus and hears Escape while on top. */
export const ModalLayer: typeof Native.ModalLayer = ({ label, onClose, children }) => {
  const id = useId();
  // A covered modal loses its role but keeps `aria-modal`, which misleads a screen reader.
  const isCovered = useOpenLayers((ids) => ids.slice(0, -1).includes(id));
  useLayoutEffect(() => {
    useOpenLayers.setState((ids) => [...ids, id], true);
    return () => useOpenLayers.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);

  return (
    <Modal
      transparent
      aria-label={label}
      aria-hidden={isCovered}
      animationType="none"
      onRequestClose={onClose}
    >
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  );
};
