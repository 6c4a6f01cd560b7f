import { tapFeedback } from '~/lib/haptics';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

/** The room to leave at the end of a list, so its last row can scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = 88;

/** The raised "+" that floats over a list. */
export function AddButton({ label, onPress }: Action) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => {
        tapFeedback();
        onPress();
      }}
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-accent shadow-lg active:bg-accent-pressed"
    >
      <Icon name="add" size={32} color="on-fill" />
    </Pressable>
  );
}
