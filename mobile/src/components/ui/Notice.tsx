import { View } from 'react-native';

import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  warn: 'warning-outline',
  bad: 'alert-circle-outline',
};

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  className?: string;
}

export function Notice({ message, tone = 'neutral', icon, action, className = '' }: Props) {
  const { fill, ink } = TONES[tone];
  return (
    <View className={`rounded-xl px-3 py-2.5 ${fill} ${className}`}>
      <View role={tone === 'bad' ? 'alert' : undefined} className="flex-row gap-2">
        <Icon name={icon ?? ICONS[tone]} color={ink} />
        <Text size="sm" color={ink} className="flex-1">
          {message}
        </Text>
      </View>
      {action && <Button pill variant="plain" className="-mb-1.5 self-end" {...action} />}
    </View>
  );
}
