import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import type { LoadState } from '~/hooks/device';

export interface Fitting {
  fit?: 'contain' | 'cover';
  /** Told the picture's width over its height, once it has loaded. */
  onAspect?: (aspect: number) => void;
}

interface Props extends Fitting {
  source: { uri: string | null; state: LoadState };
  /** Left out where the picture only repeats the words beside it. */
  label?: string;
}

/** Fills its parent. It is cached in memory only, so others' photos stay off a shared disk. */
export function Picture({ source: { uri, state }, label = '', fit = 'contain', onAspect }: Props) {
  const { t } = useTranslation();
  if (uri) {
    return (
      <Image
        source={{ uri }}
        accessibilityLabel={label}
        accessible={label !== ''}
        contentFit={fit}
        onLoad={({ source }) => onAspect?.(source.width / source.height)}
        cachePolicy="memory"
        style={{ width: '100%', height: '100%' }}
      />
    );
  }
  if (state === 'loading') return null;
  return (
    <View
      role="img"
      aria-label={t('species.noPicture')}
      className="h-full w-full items-center justify-center bg-sunken"
    >
      <Icon name="image-outline" size={24} />
    </View>
  );
}
