import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { useReducedMotion } from '~/hooks/useReducedMotion';
import { ThemeScope } from '~/theme/theme';

import { GestureRoot } from './touch';

export interface LayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

export function ModalLayer({ label, onClose, children }: LayerProps) {
  const still = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={still ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureRoot>
        <ThemeScope>{children}</ThemeScope>
      </GestureRoot>
    </Modal>
  );
}
