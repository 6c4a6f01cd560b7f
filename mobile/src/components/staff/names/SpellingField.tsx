import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { TextField } from '~/components/forms/TextField';
import { NativeName, useNativeFont } from '~/components/species/NativeName';
import { Pressable } from '~/components/ui/Pressable';
import { faceOf, LETTERS, type LetterName } from '~/lib/names/letters';

interface Selection {
  start: number;
  end: number;
}

/** A browser would move the focus to the key, and so close a tablet's keyboard. */
const KEEPS_FOCUS: object =
  Platform.OS === 'web' ? { onMouseDown: (event: Event) => event.preventDefault() } : {};

function LetterKeys({ onPress }: { onPress: (letter: string) => void }) {
  const { t } = useTranslation();
  return (
    <View
      role="group"
      aria-label={t('names.letters.label')}
      className="flex-row flex-wrap gap-0.5"
      {...KEEPS_FOCUS}
    >
      {(Object.keys(LETTERS) as LetterName[]).map((name) => (
        <Pressable
          key={name}
          role="button"
          aria-label={t(`names.letters.${name}`)}
          onPress={() => onPress(LETTERS[name])}
          className="min-h-11 min-w-11 items-center justify-center rounded-lg bg-sunken active:bg-pressed"
        >
          <NativeName aria-hidden size="xl">
            {faceOf(LETTERS[name])}
          </NativeName>
        </Pressable>
      ))}
    </View>
  );
}

interface Props {
  value: string;
  hint: string;
  error: string | undefined;
  hasKeys: boolean;
  onChange: (text: string) => void;
}

/** The keys are above the field, where a phone's keyboard cannot cover them. */
export function SpellingField({ value, hint, error, hasKeys, onChange }: Props) {
  const { t } = useTranslation();
  const fontFamily = useNativeFont();
  const cursor = useRef<Selection>(null);
  // The field is told where its cursor goes only after a key, and otherwise moves it by itself.
  const [afterKey, setAfterKey] = useState<Selection>();

  function insert(letter: string) {
    const { start, end } = cursor.current ?? { start: value.length, end: value.length };
    const before = value.slice(0, start) + letter;
    cursor.current = { start: before.length, end: before.length };
    setAfterKey(cursor.current);
    onChange(before + value.slice(end));
  }

  return (
    <>
      {hasKeys && <LetterKeys onPress={insert} />}
      <TextField
        label={t('names.spelling')}
        hint={hint}
        error={error}
        value={value}
        selection={afterKey}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        style={{ fontFamily }}
        onChangeText={(text) => {
          setAfterKey(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          cursor.current = nativeEvent.selection;
          setAfterKey(undefined);
        }}
      />
    </>
  );
}
