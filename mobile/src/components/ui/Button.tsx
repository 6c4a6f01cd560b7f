import { ActivityIndicator } from 'react-native';

import { useTheme } from '~/theme/theme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const VARIANTS = {
  primary: { fill: 'bg-accent active:bg-accent-pressed', ink: 'on-fill' },
  secondary: { fill: 'bg-accent-soft active:bg-pressed', ink: 'accent-ink' },
  plain: { fill: 'active:bg-pressed', ink: 'accent-ink' },
  danger: { fill: 'bg-bad-soft active:bg-pressed', ink: 'bad-ink' },
} as const;

export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
}

interface Props extends Action {
  /** `primary` is for the one action that finishes a task. */
  variant?: keyof typeof VARIANTS;
  /** A small rounded button, for toolbars. */
  pill?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where the label alone repeats on a screen. */
  name?: string;
  className?: string;
}

export function Button(props: Props) {
  const { label, onPress, icon, variant = 'secondary', pill, busy, disabled, name } = props;
  const { colors } = useTheme();
  const { fill, ink } = VARIANTS[variant];
  const shape = pill ? 'min-h-11 rounded-full px-4' : 'min-h-12 rounded-xl px-5';
  return (
    <Pressable
      role="button"
      aria-label={name ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 py-2 ${shape} ${fill} ${disabled ? 'opacity-50' : ''} ${props.className ?? ''}`}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={colors[ink]} />}
      {!busy && icon && <Icon name={icon} size={pill ? 18 : 20} color={ink} />}
      <Text size={pill ? 'sm' : 'base'} color={ink} className="shrink text-center font-semibold">
        {label}
      </Text>
    </Pressable>
  );
}
