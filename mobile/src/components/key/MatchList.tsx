import type { Answers } from '@field-guide/core/key/key';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { DangerTag } from '~/components/species/Danger';
import { Row } from '~/components/ui/Row';
import { useIsWide, useTheme } from '~/theme/theme';

import { formNameOf, MatchPicture, type Match } from './MatchPicture';
import { MatchReasons } from './MatchReasons';

interface Props {
  matches: Match[];
  answers: Answers;
  month: number;
  header: ReactElement;
  onPress: (match: Match) => void;
}

/** Every animal, the likeliest first, each with its reasons. */
export function MatchList({ matches, answers, month, header, onPress }: Props) {
  const { cramped } = useTheme();
  const wide = useIsWide();
  const pictureSize = wide ? 'h-28 w-40' : 'h-24 w-28';

  const renderMatch = (match: Match) => (
    <Row
      leading={
        <MatchPicture match={match} large={wide} className={cramped ? 'h-14 w-14' : pictureSize} />
      }
      title={match.species.commonName}
      detail={formNameOf(match)}
      trailing={wide ? undefined : <></>}
      onPress={() => onPress(match)}
    >
      <View className="items-start py-0.5">
        <DangerTag species={match.species} />
      </View>
      <MatchReasons match={match} answers={answers} month={month} />
    </Row>
  );

  return (
    <FlatList
      // New answers start from the top again.
      key={JSON.stringify(answers)}
      data={matches}
      keyExtractor={({ species }) => species.id}
      renderItem={({ item }) => renderMatch(item)}
      ListHeaderComponent={header}
      initialNumToRender={6}
      windowSize={3}
    />
  );
}
