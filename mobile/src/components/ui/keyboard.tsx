import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

interface Props {
  children: ReactNode;
}

/** Room for a field's error line and for a docked footer. */
const BELOW_FIELD = 112;

export function KeyboardRoot({ children }: Props) {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** Scrolls, and keeps the field being typed in clear of the keyboard. */
export function FormScroll({ children }: Props) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={BELOW_FIELD}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Rides on top of the keyboard. `below` is the height of what the keyboard covers under it. */
export function Docked({ below, children }: Props & { below: number }) {
  return <KeyboardStickyView offset={{ opened: below }}>{children}</KeyboardStickyView>;
}

/** Fills the space that the keyboard leaves. */
export function AboveKeyboard({ children }: Props) {
  return (
    <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
