import { questionOfClue, reasonsFor, type Answers, type Clue } from '@field-guide/core/key/key';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '~/components/ui/Icon';
import { Text, type TextColor } from '~/components/ui/Text';

import type { Match } from './MatchPicture';
import { spellChoices } from './words';

function Reason({ icon, color, text }: { icon: IconName; color: TextColor; text: string }) {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name={icon} size={16} color={color} />
      </View>
      <Text size="sm" color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

interface Props {
  match: Match;
  answers: Answers;
  month: number;
}

/** What speaks for a match, and what against it. */
export function MatchReasons({ match, answers, month }: Props) {
  const { t } = useTranslation();
  const { fits, close, differs, isDescribed } = reasonsFor(match, answers);
  const { months, abundance } = match.species;
  // That a bird is a bird goes without saying.
  const telling = fits.filter((clue) => questionOfClue(clue) !== 'group');
  const line = (kind: 'fits' | 'close' | 'differs', clues: Clue[]) =>
    t(`key.reasons.${kind}`, { answers: spellChoices(clues) });
  const isAway = months.length > 0 && !months.includes(month);
  const isExpected = months.includes(month) && abundance === 'common';

  return (
    <View className="gap-0.5">
      {telling.length > 0 && (
        <Reason icon="checkmark-circle" color="good-ink" text={line('fits', telling)} />
      )}
      {close.length > 0 && (
        <Reason icon="ellipse-outline" color="body" text={line('close', close)} />
      )}
      {differs.length > 0 && (
        <Reason icon="close-circle-outline" color="warn-ink" text={line('differs', differs)} />
      )}
      {isExpected && <Reason icon="calendar-outline" color="muted" text={t('key.reasons.here')} />}
      {isAway && <Reason icon="calendar-outline" color="muted" text={t('key.reasons.away')} />}
      {abundance === 'rare' && (
        <Reason icon="eye-outline" color="muted" text={t('key.reasons.rare')} />
      )}
      {!isDescribed && (
        <Reason icon="help-circle-outline" color="muted" text={t('key.reasons.undescribed')} />
      )}
    </View>
  );
}
