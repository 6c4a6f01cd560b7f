import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: Props) {
  const { fill, ink } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1 ${fill}`}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text size="xs" color={ink} className="shrink font-medium">
        {label}
      </Text>
    </View>
  );
}
