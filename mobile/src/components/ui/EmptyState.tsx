import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '~/theme/theme';

import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Heading, Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: Action;
}

export function EmptyState({ icon, title, hint, action }: Props) {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-12">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-accent-soft">
        <Icon name={icon} size={30} color="accent-ink" />
      </View>
      <Heading size="lg" className="text-center">
        {title}
      </Heading>
      {hint ? (
        <Text size="sm" color="muted" className="max-w-sm text-center">
          {hint}
        </Text>
      ) : null}
      {action && <Button variant="primary" className="mt-3" {...action} />}
    </View>
  );
}

export function Loading() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator aria-label={t('common.loading')} color={colors['accent-ink']} />
    </View>
  );
}
