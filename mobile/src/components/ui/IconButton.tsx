import type { ColorName } from '~/theme/theme';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

interface Props extends Action {
  icon: IconName;
  color?: ColorName;
  disabled?: boolean;
  className?: string;
}

export function IconButton({ label, icon, onPress, color = 'body', disabled, className }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:bg-pressed ${disabled ? 'opacity-40' : ''} ${className ?? ''}`}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}
