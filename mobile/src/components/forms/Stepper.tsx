import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { IconButton } from '~/components/ui/IconButton';
import { useTypedText } from '~/hooks/useTypedText';

interface Props {
  label: string;
  /** As typed, so that a wrong number stays in view beside its error. */
  value: string;
  /** What the buttons count from, if not the value. */
  stepFrom?: number;
  min: number;
  max: number;
  invalid?: boolean;
  onChange: (value: string) => void;
  /** A number is finished: a button was pressed, or the field was left. */
  onTypingEnd?: () => void;
}

export function Stepper({
  label,
  value,
  stepFrom,
  min,
  max,
  invalid,
  onChange,
  onTypingEnd,
}: Props) {
  const { t } = useTranslation();
  const text = useTypedText(value, onChange);
  function step(by: number) {
    const from = stepFrom ?? Math.trunc(Number(value) || 0);
    onChange(String(Math.min(max, Math.max(min, from + by))));
    onTypingEnd?.();
  }
  const round = 'bg-accent-soft';
  return (
    <View className="flex-row items-center gap-1.5">
      <IconButton
        icon="remove"
        color="accent-ink"
        className={round}
        label={t('common.fewer', { label })}
        onPress={() => step(-1)}
      />
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        inputMode="numeric"
        selectTextOnFocus
        onBlur={onTypingEnd}
        {...text}
        className={`min-h-11 w-16 rounded-xl border text-center text-base font-semibold text-ink ${invalid ? 'border-bad-ink' : 'border-edge'}`}
      />
      <IconButton
        icon="add"
        color="accent-ink"
        className={round}
        label={t('common.more', { label })}
        onPress={() => step(1)}
      />
    </View>
  );
}
