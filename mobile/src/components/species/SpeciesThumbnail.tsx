import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { useGuide } from '~/hooks/device';

import { GuideImage } from './GuideImage';

export function SpeciesThumbnail({ speciesId }: { speciesId: string | null }) {
  const thumbnail = useGuide(
    (guide) =>
      guide.mediaBySpecies.get(speciesId ?? '')?.find(({ kind }) => kind === 'photo')?.thumbnail,
  );
  return (
    <View
      aria-hidden
      className={`h-14 w-14 items-center justify-center overflow-hidden rounded-lg ${thumbnail ? 'bg-paper' : 'bg-sunken'}`}
    >
      {thumbnail ? (
        <GuideImage file={thumbnail} />
      ) : (
        <Icon name={speciesId ? 'paw-outline' : 'help'} size={24} />
      )}
    </View>
  );
}
