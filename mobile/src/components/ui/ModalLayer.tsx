import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

import { ThemeScope } from '~/theme/theme';

import { GestureRoot } from './touch';

export interface LayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

export function ModalLayer({ label, onClose, children }: LayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // A fade has no motion. On the web a modal takes the keyboard only once it has faded in.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureRoot>
        <ThemeScope>{children}</ThemeScope>
      </GestureRoot>
    </Modal>
  );
}
