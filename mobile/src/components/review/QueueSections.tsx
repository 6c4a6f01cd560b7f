import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Segments } from '~/components/ui/Segments';
import { Text } from '~/components/ui/Text';

interface Props {
  sensitive: 'true' | 'false';
  waiting: { count: number; hasMore: boolean };
  onChange: (sensitive: 'true' | 'false') => void;
}

/** Sensitive reports wait apart, as one approved amid its trip would give its place away. */
export function QueueSections({ sensitive, waiting, onChange }: Props) {
  const { t } = useTranslation();
  const counted = waiting.hasMore ? 'review.sections.many' : 'review.sections.some';
  const label = t(waiting.count > 0 ? counted : 'review.sections.sensitive', { n: waiting.count });
  return (
    <View className="border-b border-line bg-surface px-4 py-1">
      <Segments
        label={t('review.sections.label')}
        options={[
          { value: 'false', label: t('review.sections.ordinary') },
          { value: 'true', label },
        ]}
        value={sensitive}
        onChange={onChange}
      />
      {sensitive === 'true' && (
        <Text size="sm" color="muted" className="py-2">
          {t('review.sections.hint')}
        </Text>
      )}
    </View>
  );
}
