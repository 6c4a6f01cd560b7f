import { GROUPS } from '@field-guide/core';
import { t } from 'i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';
import { useSize } from '~/hooks/useSize';
import { pressOnSpace } from '~/lib/spaceKey';
import { useIsWide, useTheme } from '~/theme/theme';

import { ScrollWithHint } from './ScrollWithHint';
import { TILE_GAP, tileLayout } from './tileLayout';
import { TraitPicture } from './TraitPicture';
import { spellChoice, type Choice } from './words';

/** Before the room has been measured. */
const SMALL_PHONE = { width: 336, height: 300 };

/** Not every child knows what an amphibian is. */
function examplesOf(choice: Choice): string {
  const kind = [...GROUPS, 'track' as const].find((each) => choice === `group:${each}`);
  return kind ? t(`key.examples.${kind}`) : '';
}

interface Props {
  label: string;
  choices: Choice[];
  chosen: readonly Choice[];
  several: boolean;
  onPress: (choice: Choice) => void;
}

export function AnswerTiles({ label, choices, chosen, several, onPress }: Props) {
  const { textScale } = useTheme();
  const wide = useIsWide();
  const [room, ref, onLayout] = useSize();
  const captions = choices.map((choice) => `${spellChoice(choice)}\n${examplesOf(choice)}`);
  const { width, picture } = tileLayout(
    captions,
    room ?? SMALL_PHONE,
    textScale * (wide ? 1.25 : 1),
  );

  function renderTile(choice: Choice) {
    const isChosen = chosen.includes(choice);
    const examples = examplesOf(choice);
    const press = () => onPress(choice);
    return (
      <Pressable
        key={choice}
        role={several ? 'checkbox' : 'radio'}
        aria-checked={isChosen}
        aria-label={[spellChoice(choice), examples].filter(Boolean).join('. ')}
        onPress={press}
        {...pressOnSpace(press)}
        style={{ width }}
        className={`items-center gap-0.5 rounded-xl border-2 p-0.5 active:bg-pressed ${isChosen ? 'border-accent-ink bg-accent-soft' : 'border-transparent'}`}
      >
        <TraitPicture trait={choice} size={picture} />
        <View>
          <Text size={wide ? 'sm' : 'xs'} className="text-center font-semibold">
            {spellChoice(choice)}
          </Text>
          {examples ? (
            <Text size="xs" color="muted" className="text-center">
              {examples}
            </Text>
          ) : null}
        </View>
        {isChosen && (
          <View className="absolute right-0 top-0 h-6 w-6 items-center justify-center rounded-full bg-accent">
            <Icon name="checkmark" size={16} color="on-fill" />
          </View>
        )}
      </Pressable>
    );
  }

  return (
    <View ref={ref} onLayout={onLayout} className="mx-3 flex-1">
      <ScrollWithHint height={room?.height} hint={t('key.moreAnswers')} centred={!wide}>
        <View
          role={several ? 'group' : 'radiogroup'}
          aria-label={label}
          className="flex-row flex-wrap justify-center"
          style={{ gap: TILE_GAP }}
        >
          {choices.map(renderTile)}
        </View>
      </ScrollWithHint>
    </View>
  );
}
