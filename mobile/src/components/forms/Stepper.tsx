import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { IconButton } from '~/components/ui/IconButton';
import { useTypedText } from '~/hooks/useTypedText';

interface Props {
  label: string;
  /** As typed, so that a wrong number stays in view beside its error. */
  value: string;
  min: number;
  max: number;
  invalid?: boolean;
  onChange: (value: string) => void;
}

export function Stepper({ label, value, min, max, invalid, onChange }: Props) {
  const { t } = useTranslation();
  const text = useTypedText(value, onChange);
  const step = (by: number) =>
    onChange(String(Math.min(max, Math.max(min, Math.trunc(Number(value) || 0) + by))));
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
