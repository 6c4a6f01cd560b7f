import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '~/components/ui/Tag';
import { Text } from '~/components/ui/Text';

import type { Description } from './progress';
import { spellByQuestion } from './words';

/** What a student told the key about an animal that they could not name. */
export function Described({ description }: { description: Description }) {
  const { t } = useTranslation();
  const { group, keyAnswers } = description;
  const lines = spellByQuestion(group ? [`group:${group}`, ...keyAnswers] : keyAnswers);
  if (lines.length === 0) return null;
  return (
    <View className="gap-1.5">
      <Text size="sm" className="font-medium">
        {t('key.described')}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {lines.map((line) => (
          <Tag key={line} label={line} />
        ))}
      </View>
    </View>
  );
}
