import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';

import { Field } from '~/components/forms/Field';
import { Loading } from '~/components/ui/EmptyState';
import { Icon } from '~/components/ui/Icon';
import { IconButton } from '~/components/ui/IconButton';
import { Notice } from '~/components/ui/Notice';
import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';

import { RecordPhoto } from './RecordPhoto';
import type { PhotoPicker } from './usePhotoPicker';

const TILE = 'h-24 w-24';
const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

export function PhotoField({
  label,
  urls,
  picker,
}: {
  label: string;
  urls: string[];
  picker: PhotoPicker;
}) {
  const { t } = useTranslation();
  const hasRoom = urls.length + picker.working < picker.most;
  const settings = { label: t('common.openSettings'), onPress: Linking.openSettings };
  return (
    <Field label={label} error={picker.problem}>
      <View className="flex-row flex-wrap gap-2">
        {urls.map((url, index) => (
          <View key={`${index}/${url}`}>
            <RecordPhoto url={url} number={index + 1} className={TILE} />
            <IconButton
              // Its twin takes this place, and must not go with the second half of a double tap.
              key={urls.length}
              icon="close"
              label={t('sightings.photos.remove', { number: index + 1 })}
              className="absolute -right-1.5 -top-1.5 bg-surface shadow"
              onPress={() => picker.remove(index)}
            />
          </View>
        ))}
        {picker.working > 0 && (
          <View className={`overflow-hidden rounded-xl bg-sunken ${TILE}`}>
            <Loading />
          </View>
        )}
        {hasRoom &&
          SOURCES.map(({ source, icon }) => (
            <Pressable
              key={source}
              role="button"
              onPress={() => picker.pick(source)}
              className="min-h-24 w-24 items-center justify-center gap-1 rounded-xl border border-dashed border-edge p-1 active:bg-pressed"
            >
              <Icon name={icon} size={26} color="accent-ink" />
              <Text size="xs" color="accent-ink" className="text-center font-medium">
                {t(`sightings.photos.${source}`)}
              </Text>
            </Pressable>
          ))}
      </View>
      {picker.isDenied && (
        <Notice
          tone="warn"
          message={t('sightings.photos.denied')}
          action={Platform.OS === 'web' ? undefined : settings}
        />
      )}
    </Field>
  );
}
