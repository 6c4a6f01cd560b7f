import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '~/components/ui/Chip';
import { IconButton } from '~/components/ui/IconButton';
import { Section } from '~/components/ui/Section';
import { Sheet } from '~/components/ui/Sheet';

import { BaseLegend } from '../BaseLegend';
import { useStaffLayers } from '../useStaffLayers';

const LAYERS = ['range', 'records'] as const;

type Shown = Record<(typeof LAYERS)[number], boolean>;

export const ALL_SHOWN: Shown = { range: true, records: true };

interface Props {
  shown: Shown;
  onShown: (shown: Shown) => void;
  offersRecords: boolean;
  keys: ReactNode;
}

function LayerSheet({
  shown,
  onShown,
  offersRecords,
  keys,
  onClose,
}: Props & { onClose: () => void }) {
  const layers = useStaffLayers();
  const { t } = useTranslation();
  const offered = LAYERS.filter((layer) => layer !== 'records' || offersRecords);
  return (
    <Sheet title={t('ranges.layers.title')} onClose={onClose}>
      <Section title={t('ranges.layers.show')}>
        <View className="flex-row flex-wrap gap-x-2">
          {offered.map((layer) => (
            <Chip
              key={layer}
              label={t(`ranges.layers.${layer}`)}
              selected={shown[layer]}
              onPress={() => onShown({ ...shown, [layer]: !shown[layer] })}
            />
          ))}
        </View>
      </Section>
      <Section title={t('ranges.layers.key')}>
        {keys}
        <BaseLegend layers={layers} hasAreas={false} />
      </Section>
    </Sheet>
  );
}

export function LayersButton(props: Props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="layers-outline"
        label={t('ranges.layers.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <LayerSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
