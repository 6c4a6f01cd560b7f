import { Modal } from 'react-native';

import { ThemeScope } from '~/theme/theme';

import type * as Native from './ModalLayer';

/** In a browser a modal is a plain element, which holds the focus and hears Escape while on top. */
export const ModalLayer: typeof Native.ModalLayer = ({ label, onClose, children }) => (
  <Modal transparent aria-label={label} animationType="none" onRequestClose={onClose}>
    <ThemeScope>{children}</ThemeScope>
  </Modal>
);
