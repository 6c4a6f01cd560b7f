import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type Action } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';

/** Says how many reports have an answer that has not been read. */
export function NewsBar({ count, action }: { count: number; action: Action }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View className="flex-row items-center gap-3 border-b border-line bg-accent-soft py-1 pl-4 pr-1">
      <Icon name="mail-unread-outline" size={24} color="accent-ink" />
      <Text size="sm" className="flex-1 font-medium">
        {t('mine.news.answered', { count })}
      </Text>
      <Button pill variant="plain" className="max-w-[45%]" {...action} />
    </View>
  );
}
