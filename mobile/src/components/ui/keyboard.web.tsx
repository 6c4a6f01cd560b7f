import { ScrollView } from 'react-native';

import type * as Native from './keyboard';

// The browser resizes the page around its keyboard by itself.

export const KeyboardRoot: typeof Native.KeyboardRoot = ({ children }) => <>{children}</>;
export const Docked: typeof Native.Docked = KeyboardRoot;
export const AboveKeyboard: typeof Native.AboveKeyboard = KeyboardRoot;

export const FormScroll: typeof Native.FormScroll = ({ children }) => (
  // A tab stop lets the arrow keys scroll a page that holds only text.
  <ScrollView tabIndex={0} contentContainerClassName="grow">
    {children}
  </ScrollView>
);
