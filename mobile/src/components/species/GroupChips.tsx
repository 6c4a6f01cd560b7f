import { GROUPS, type Group } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '~/components/ui/Chip';
import type { SpeciesMatch } from '~/hooks/useSpeciesSearch';

interface Props {
  matches: SpeciesMatch[];
  group: Group | null;
  onChange: (group: Group | null) => void;
}

/** Each with how many of the matches it holds. Pressing the chosen one shows all again. */
export function GroupChips({ matches, group, onChange }: Props) {
  const { t } = useTranslation();
  const countOf = (each: Group) => matches.filter(({ species }) => species.group === each).length;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="grow gap-1 px-4"
    >
      {GROUPS.map((each) => (
        <Chip
          key={each}
          label={t(`common.group.${each}`)}
          count={countOf(each)}
          selected={each === group}
          onPress={() => onChange(each === group ? null : each)}
        />
      ))}
    </ScrollView>
  );
}
