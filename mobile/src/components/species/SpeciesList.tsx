import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { ListHeading } from '~/components/ui/Section';
import type { SpeciesMatch } from '~/hooks/useSpeciesSearch';

import { linesOf, type Line } from './listLines';
import { SpeciesCell, SpeciesRow } from './SpeciesRow';

interface Props {
  matches: SpeciesMatch[];
  /** Under a heading for each group; otherwise in the order given. */
  grouped: boolean;
  /** Pictures in place of rows. */
  grid?: boolean;
  columns?: number;
  /** What was asked for. The list goes back to its top when this changes. */
  asked: string;
  header?: ReactElement | null;
  empty: ReactElement;
  roomBelow?: number;
  onPress: (speciesId: string, pictureId?: string) => void;
}

export function SpeciesList(props: Props) {
  const { matches, grouped, grid, columns = 1, asked, header, empty, roomBelow, onPress } = props;
  const { t } = useTranslation();
  const list = useRef<FlatList<Line>>(null);
  const isNew = useRef(true);
  useEffect(() => {
    // A new list is at its top, and scrolling would make a browser lay it out once more.
    if (!isNew.current) list.current?.scrollToOffset({ offset: 0, animated: false });
    isNew.current = false;
  }, [asked, grid]);

  function renderLine(line: Line) {
    if (typeof line === 'string') return <ListHeading title={t(line)} />;
    if (grid) {
      return (
        <View className="flex-row bg-surface px-2.5 py-1">
          {line.map((match) => (
            <View key={match.species.id} style={{ width: `${100 / columns}%` }}>
              <SpeciesCell {...match} onPress={onPress} />
            </View>
          ))}
        </View>
      );
    }
    if (columns === 1) return <SpeciesRow {...line[0]!} onPress={onPress} />;
    return (
      <View className="flex-row border-l border-line">
        {line.map((match) => (
          <SpeciesRow
            key={match.species.id}
            {...match}
            className="w-1/2 border-r"
            onPress={onPress}
          />
        ))}
      </View>
    );
  }

  return (
    <FlatList
      ref={list}
      data={linesOf(matches, grouped, columns)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item[0]!.species.id)}
      renderItem={({ item }) => renderLine(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={grid ? 5 : 8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: roomBelow }}
    />
  );
}
