import type { Answers } from '@field-guide/core/key/key';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DangerNotice } from '~/components/species/Danger';
import { SpeciesThumbnail } from '~/components/species/SpeciesThumbnail';
import { spellTrackSize } from '~/components/species/TrackPicture';
import { Button } from '~/components/ui/Button';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { useIsWide } from '~/theme/theme';

import { formNameOf, MatchPicture, type Match } from './MatchPicture';
import { MatchReasons } from './MatchReasons';

interface Props {
  match: Match;
  answers: Answers;
  month: number;
  onReport: () => void;
  onRead?: () => void;
  onClose: () => void;
}

/** A close look at one match, for the child to judge. */
export function MatchSheet({ match, answers, month, onReport, onRead, onClose }: Props) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { species, picture } = match;
  const printMm = picture?.trackPart === 'trail' ? null : picture?.trackSizeMm;
  const caption = [formNameOf(match), printMm && spellTrackSize(printMm)].filter(Boolean);
  const marks = picture?.marks.map(({ label }) => label) ?? [];

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      {onRead && <Button className="grow" label={t('key.read')} onPress={onRead} />}
      <Button className="grow" variant="primary" label={t('key.report')} onPress={onReport} />
    </View>
  );
  return (
    <Sheet title={t('key.couldBe', { name: species.commonName })} footer={footer} onClose={onClose}>
      <DangerNotice species={species} />
      <View tabIndex={0} className="gap-3 p-4">
        <MatchPicture large match={match} className={wide ? 'h-80' : 'h-52'} />
        {picture?.kind === 'track' && (
          <View className="absolute right-5 top-5">
            <SpeciesThumbnail speciesId={species.id} />
          </View>
        )}
        {caption.length > 0 && <Text className="font-medium">{caption.join(' · ')}</Text>}
        <MatchReasons match={match} answers={answers} month={month} />
        {marks.length > 0 && (
          <Text size="sm" color="body">
            {t('key.lookFor', { marks: marks.join(' · ') })}
          </Text>
        )}
      </View>
    </Sheet>
  );
}
