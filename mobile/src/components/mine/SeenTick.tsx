import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { useMyAnimals } from '~/hooks/sightings/useMyAnimals';

/** Hollow until staff have approved a report of it. */
export function SeenTick({ speciesId }: { speciesId: string }) {
  const { t } = useTranslation();
  const standing = useMyAnimals().get(speciesId);
  if (!standing) return null;
  const icon = standing === 'approved' ? 'checkmark-circle' : 'checkmark-circle-outline';
  return (
    <View
      accessible
      role="img"
      aria-label={t(`mine.animals.${standing}`)}
      className="rounded-full bg-surface"
    >
      <Icon name={icon} color="good-ink" />
    </View>
  );
}
