import { View } from 'react-native';

import { Chip } from './Chip';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  className?: string;
}

/** A row of chips, one of which is chosen. */
export function Segments<Value>({ label, options, value, onChange, className }: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap gap-x-2 ${className ?? ''}`}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
