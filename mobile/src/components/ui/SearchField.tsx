import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useTypedText } from '~/hooks/useTypedText';
import { useTheme } from '~/theme/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  const text = useTypedText(value, onChange);
  const { colors } = useTheme();
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        {...text}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className={`min-h-11 rounded-full bg-sunken py-2 pl-11 text-base text-ink ${value ? 'pr-11' : 'pr-2'}`}
      />
      <View className="pointer-events-none absolute left-4">
        <Icon name="search" size={18} />
      </View>
      {value ? (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
          className="absolute right-0"
        />
      ) : null}
    </View>
  );
}
