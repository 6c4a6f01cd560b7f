import type { FileRef } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Picture } from '~/components/photos/Picture';
import { PublishedTag } from '~/components/staff/PublishedTag';
import { Heading, Text } from '~/components/ui/Text';
import type { ListedName } from '~/db/names/nameList';
import { useDevice, useOpenFile } from '~/hooks/device';
import { logAs } from '~/lib/errors/errorLog';
import { useIsWide } from '~/theme/theme';

function ListedPicture({ picture }: { picture: FileRef }) {
  const { names, guide } = useDevice();
  const source = useOpenFile(picture.sha256, async () => {
    const copied = await names().list.openPicture(picture).catch(logAs('guide.openFile', null));
    return copied ?? guide.open(picture);
  });
  return <Picture source={source} />;
}

/** What the speaker is asked to name. */
export function NameCard({ name }: { name: ListedName }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <View className={isWide ? 'gap-3' : 'flex-row flex-wrap items-center gap-3'}>
      {name.picture && (
        <View
          className={`aspect-[4/3] overflow-hidden rounded-lg bg-paper ${isWide ? 'w-full' : 'w-36'}`}
        >
          <View className="absolute inset-0">
            <ListedPicture picture={name.picture} />
          </View>
        </View>
      )}
      <View className={`items-start gap-0.5 ${isWide ? '' : 'grow basis-40'}`}>
        <Text size="sm" color="muted">
          {t(`takes.slots.${name.slot}`)}
        </Text>
        <Heading size="lg">{name.title}</Heading>
        {name.scientificName ? (
          <Text size="sm" color="muted" className="italic">
            {name.scientificName}
          </Text>
        ) : null}
        {!name.isPublished && <PublishedTag published={false} />}
      </View>
    </View>
  );
}
