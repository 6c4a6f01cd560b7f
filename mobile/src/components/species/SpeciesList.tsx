import { GROUPS, type Group } from '@field-guide/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { ListHeading } from '~/components/ui/Section';
import type { SpeciesMatch } from '~/hooks/useSpeciesSearch';

import { SpeciesRow } from './SpeciesRow';

interface Props {
  matches: SpeciesMatch[];
  /** Under a heading for each group; otherwise in the order given. */
  grouped: boolean;
  columns?: 1 | 2;
  header?: ReactElement | null;
  empty: ReactElement;
  roomBelow?: number;
  onPress: (speciesId: string) => void;
}

/** A group's heading, or the species that stand side by side. */
type Line = Group | SpeciesMatch[];

function linesOf(matches: SpeciesMatch[], grouped: boolean, columns: number): Line[] {
  if (!grouped) {
    return Array.from({ length: Math.ceil(matches.length / columns) }, (_, line) =>
      matches.slice(line * columns, (line + 1) * columns),
    );
  }
  return GROUPS.flatMap((group) => {
    const members = matches.filter(({ species }) => species.group === group);
    return members.length > 0 ? [group, ...linesOf(members, false, columns)] : [];
  });
}

export function SpeciesList(props: Props) {
  const { matches, grouped, columns = 1, header, empty, roomBelow, onPress } = props;
  const { t } = useTranslation();

  function renderLine(line: Line) {
    if (typeof line === 'string') return <ListHeading title={t(`common.groups.${line}`)} />;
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
      data={linesOf(matches, grouped, columns)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item[0]!.species.id)}
      renderItem={({ item }) => renderLine(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: roomBelow }}
    />
  );
}
