import type { DensityGrid, GuideRange, GuideSpecies } from '@field-guide/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Segments } from '~/components/ui/Segments';
import { Text } from '~/components/ui/Text';
import { useGuide, useGuideJson } from '~/hooks/device';
import { useLocation } from '~/hooks/location/useLocation';
import { homeBox } from '~/lib/map/range/outlines';
import { layersOf, paintsIn, pictureOfFuture, pictureOfToday } from '~/lib/map/range/picture';

import { FieldMap } from './FieldMap';
import { ALL_SHOWN, LayersButton } from './range/LayersButton';
import { spellFuture, spellSources, spellWhen } from './range/spellRange';
import { useRangeParts } from './range/useRangeParts';
import { RangeLegend } from './RangeLegend';
import { SeasonChart } from './records/SeasonChart';
import { useSpeciesRecords } from './records/useSpeciesRecords';

const VIEWS = ['reservation', 'whole'] as const;

const inSentences = (...texts: (string | false | null)[]) => texts.filter(Boolean).join(' ');

export function RangeMap({ species, ranges }: { species: GuideSpecies; ranges?: GuideRange[] }) {
  const { t } = useTranslation();
  const serviceBox = useGuide((guide) => guide.settings.serviceBox);
  const { parts, exists, isMissing } = useRangeParts(species, ranges);
  const density = useGuideJson<DensityGrid>(species.densityFile);
  const records = useSpeciesRecords(species, density.data);
  const { fix } = useLocation();
  const [chosen, setChosen] = useState<{ view?: (typeof VIEWS)[number]; times: number }>({
    times: 0,
  });
  const [chosenFuture, setFuture] = useState<string | null>(null);
  const [shown, setShown] = useState(ALL_SHOWN);

  const futures = parts.filter(({ kind }) => kind === 'future');
  const labels = [...new Set(futures.map(({ label }) => label))].sort();
  const future = labels.find((label) => label === chosenFuture) ?? null;
  const isFish = species.group === 'fish';
  const today = useMemo(() => pictureOfToday(parts, isFish), [parts, isFish]);
  const paintsHere = useMemo(() => paintsIn(today, serviceBox), [today, serviceBox]);
  const picture = useMemo(
    () => (future === null ? today : pictureOfFuture(parts, future, serviceBox)),
    [today, parts, future, serviceBox],
  );

  const wholeBox = homeBox(layersOf(picture).flatMap(({ outlines }) => outlines));
  const hasToday = paintsHere.length > 0 || records.hasLocal;
  // An area's change shows at its edges, which are seldom near.
  const opensHere = !wholeBox || (future === null ? hasToday : picture.ground.length === 0);
  const view = chosen.view ?? (opensHere ? 'reservation' : 'whole');

  const title = t('map.rangeOf', { name: species.commonName });
  const headline =
    future === null
      ? spellWhen(species, paintsHere, layersOf(today).length > 0)
      : spellFuture(future, picture);
  // Records are of today, so they stay off a future.
  const showsRecords = shown.records && future === null;
  const isLacking = isMissing || (species.densityFile && density.state === 'missing');
  const about = isLacking
    ? t('map.notDownloaded')
    : inSentences(
        !exists && t('map.noRange'),
        picture.closeUp === 'water' && paintsHere.length > 0 && t('ranges.streamsUnmapped'),
        showsRecords && density.state !== 'loading' && records.summary,
        future !== null &&
          (spellSources(futures.filter(({ label }) => label === future)) || t('ranges.noSource')),
      );
  const sources = inSentences(
    species.rangeNote,
    spellSources(
      parts.filter(({ kind }) => kind !== 'future'),
      species.rangeNote,
    ),
  );

  const range = shown.range ? picture : null;
  const keys = (
    <RangeLegend range={range} records={showsRecords ? records : null} here={Boolean(fix)} />
  );
  const legend = (
    <>
      {keys}
      {labels.length > 0 && (
        <Segments
          label={t('ranges.time')}
          options={[
            { value: null, label: t('ranges.today') },
            ...labels.map((value) => ({ value, label: value || t('ranges.unlabelled') })),
          ]}
          value={future}
          onChange={setFuture}
        />
      )}
      <Text size="sm" color="body">
        {about}
      </Text>
    </>
  );

  return (
    <View className="gap-2">
      {headline !== '' && (
        <Text aria-live="polite" className="font-semibold">
          {headline}
        </Text>
      )}
      <View className="flex-row items-start justify-end">
        {exists && (
          <Segments
            className="flex-1"
            label={t('map.view')}
            options={VIEWS.map((value) => ({ value, label: t(`map.views.${value}`) }))}
            value={view}
            onChange={(value) => setChosen({ view: value, times: chosen.times + 1 })}
          />
        )}
        <LayersButton
          shown={shown}
          onShown={setShown}
          offersRecords={future === null}
          keys={keys}
        />
      </View>
      <FieldMap
        title={title}
        summary={inSentences(`${title}.`, headline, about)}
        fit={view === 'whole' && wholeBox ? wholeBox : serviceBox}
        viewKey={`${view} ${chosen.times}`}
        range={range}
        density={showsRecords ? records.density : null}
        own={showsRecords ? records.own : undefined}
        here={fix}
        legend={legend}
      />
      {showsRecords && <SeasonChart records={records} />}
      {sources !== '' && (
        <Text size="xs" color="muted">
          {sources}
        </Text>
      )}
    </View>
  );
}
