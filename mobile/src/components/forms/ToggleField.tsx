import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';
import { pressOnSpace } from '~/lib/spaceKey';

export interface ToggleFieldProps {
  label: string;
  hint?: string;
  /** A switch turns something on; a checkbox ticks one of a list. */
  role?: 'switch' | 'checkbox';
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, which a bare switch is too small to be. */
export function ToggleField({ label, hint, role = 'switch', value, onChange }: ToggleFieldProps) {
  const toggle = () => onChange(!value);
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={toggle}
      {...pressOnSpace(toggle)}
      className="min-h-11 flex-row items-center gap-3 rounded-lg active:opacity-70"
    >
      {role === 'checkbox' && (
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={26}
          color={value ? 'accent-ink' : 'muted'}
        />
      )}
      <View className="flex-1">
        <Text className="font-medium">{label}</Text>
        {hint ? (
          <Text size="sm" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {role === 'switch' && (
        <View
          className={`h-8 w-14 justify-center rounded-full px-1 ${value ? 'items-end bg-accent' : 'items-start bg-edge'}`}
        >
          <View className="h-6 w-6 rounded-full bg-on-fill" />
        </View>
      )}
    </Pressable>
  );
}
