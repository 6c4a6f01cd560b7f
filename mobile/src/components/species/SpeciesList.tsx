import { GROUPS, type Group } from '@field-guide/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ListHeading } from '~/components/ui/Section';
import type { SpeciesMatch } from '~/hooks/useSpeciesSearch';

import { SpeciesRow } from './SpeciesRow';

interface Props {
  matches: SpeciesMatch[];
  /** Under a heading for each group; otherwise in the order given. */
  grouped: boolean;
  header?: ReactElement | null;
  empty: ReactElement;
  roomBelow?: number;
  onPress: (speciesId: string) => void;
}

function withHeadings(matches: SpeciesMatch[]): (Group | SpeciesMatch)[] {
  return GROUPS.flatMap((group) => {
    const members = matches.filter(({ species }) => species.group === group);
    return members.length > 0 ? [group, ...members] : [];
  });
}

export function SpeciesList({ matches, grouped, header, empty, roomBelow, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <FlatList
      data={grouped ? withHeadings(matches) : matches}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.species.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <ListHeading title={t(`common.groups.${item}`)} />
        ) : (
          <SpeciesRow {...item} onPress={onPress} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: roomBelow }}
    />
  );
}
