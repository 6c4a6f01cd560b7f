import type { Geometry } from '@field-guide/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeatureTicks, ShapePreview } from '~/components/imports/ShapeSheet';
import { useStaffLayers } from '~/components/map/useStaffLayers';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { namedStreams, streamsIn, type NamedStream } from '~/lib/map/namedStreams';

interface Props {
  value: Geometry | null;
  onChange: (geometry: Geometry) => void;
}

interface SheetProps extends Props {
  streams: NamedStream[];
  onClose: () => void;
}

function StreamSheet({ streams, value, onChange, onClose }: SheetProps) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(() => streamsIn(value, streams));
  const geometry = useMemo((): Geometry => {
    const coordinates = chosen.flatMap((index) => streams[index]?.lines ?? []);
    return { type: 'MultiLineString', coordinates };
  }, [chosen, streams]);

  function finish() {
    onChange(geometry);
    onClose();
  }

  return (
    <Sheet
      title={t('staff.ranges.streams.title')}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={t('staff.ranges.streams.use')}
          disabled={chosen.length === 0}
          onPress={finish}
        />
      }
    >
      <View className="gap-3 p-4">
        <View className="min-h-80">
          {chosen.length > 0 ? (
            <ShapePreview geometry={geometry} />
          ) : (
            <Notice message={t('staff.ranges.streams.chooseOne')} />
          )}
        </View>
        {value && <Notice message={t('staff.ranges.streams.replaces')} />}
        <FeatureTicks
          title={t('staff.ranges.streams.chosen', { chosen: chosen.length, total: streams.length })}
          searchLabel={t('staff.ranges.streams.search')}
          names={streams.map(({ name }) => name)}
          chosen={chosen}
          onChange={setChosen}
        />
        <Text size="sm" color="muted">
          {t('staff.ranges.streams.sameName')}
        </Text>
      </View>
    </Sheet>
  );
}

/** Makes a range of the named streams in staff's water layers. */
export function StreamPicker(props: Props) {
  const { t } = useTranslation();
  const layers = useStaffLayers();
  const streams = useMemo(() => namedStreams(layers), [layers]);
  const [isOpen, setOpen] = useState(false);
  if (streams.length === 0) {
    return (
      <Text size="sm" color="muted">
        {t('staff.ranges.streams.none')}
      </Text>
    );
  }
  return (
    <View className="flex-row">
      <Button
        pill
        icon="water-outline"
        label={t('staff.ranges.streams.pick')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <StreamSheet {...props} streams={streams} onClose={() => setOpen(false)} />}
    </View>
  );
}
