import type { GuideMedia, GuideSpecies } from '@field-guide/core';
import type { Form } from '@field-guide/core/key/key';
import { t } from 'i18next';
import { View } from 'react-native';

import { GuideImage } from '~/components/species/GuideImage';
import { Icon } from '~/components/ui/Icon';

export type Match = Form<GuideSpecies, GuideMedia>;

/** Such as "Hen" or "Hind foot". Empty for a species that has one look. */
export function formNameOf({ picture }: Match): string {
  if (picture?.trackPart) return t(`key.trackParts.${picture.trackPart}`);
  return picture?.form ?? '';
}

interface Props {
  match: Match;
  /** The full picture, in place of its thumbnail. */
  large?: boolean;
  className: string;
}

export function MatchPicture({ match: { picture }, large, className }: Props) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-lg ${picture ? 'bg-paper' : 'bg-sunken'} ${className}`}
    >
      {picture ? (
        <GuideImage
          file={large ? picture.file : (picture.thumbnail ?? picture.file)}
          thumbnail={picture.thumbnail}
        />
      ) : (
        <Icon name="paw-outline" size={24} />
      )}
    </View>
  );
}
