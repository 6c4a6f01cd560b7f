import { spellObserver, type GuideSpecies, type SightingWithByline } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ToggleField } from '~/components/forms/ToggleField';
import { PublicLinePreview } from '~/components/sightings/PublicLinePreview';
import { SightingFacts } from '~/components/sightings/SightingFacts';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { useGuide } from '~/hooks/device';
import { useAttempt } from '~/hooks/useAttempt';

import { RejectSheet } from './RejectSheet';
import type { DecisionListeners } from './useDecision';
import { useGroupDecision } from './useGroupDecision';

interface ReportProps {
  sighting: SightingWithByline;
  species: GuideSpecies;
  isTicked: boolean;
  onTick: (isTicked: boolean) => void;
}

function Report({ sighting, species, isTicked, onTick }: ReportProps) {
  const { t } = useTranslation();
  const { settings, areaById } = useGuide((guide) => guide);
  const { byline, count, publicConsent } = sighting;
  const area = areaById.get(sighting.areaId ?? '') ?? null;
  return (
    <View>
      <View className="gap-2 px-4 pt-3">
        <ToggleField
          role="checkbox"
          label={spellObserver(byline)}
          hint={t('sightings.heading', { name: species.commonName, n: count })}
          value={isTicked}
          onChange={onTick}
        />
        {!publicConsent && <Notice icon="eye-off-outline" message={t('review.noConsent')} />}
        {sighting.offPage && <Notice icon="eye-off-outline" message={t('review.offPageTag')} />}
        <PublicLinePreview
          sources={{ sighting, species, area, byline, settings }}
          homeWarning={t('review.home')}
        />
      </View>
      <SightingFacts sighting={sighting} withoutMap />
    </View>
  );
}

interface Props extends DecisionListeners {
  sightings: SightingWithByline[];
  species: GuideSpecies;
  onClose: () => void;
}

/** Several reports of one animal, each with its own public line, and one decision for those ticked. */
export function TogetherSheet({ sightings, species, onClose, ...listeners }: Props) {
  const { t } = useTranslation();
  const { attempt, busy, problem } = useAttempt();
  const decideAll = useGroupDecision(listeners);
  const [leftOut, setLeftOut] = useState<Record<string, boolean>>({});
  const [isRejecting, setRejecting] = useState(false);
  const ticked = sightings.filter(({ id }) => !leftOut[id]);
  const n = ticked.length;

  async function decide(review: Parameters<typeof decideAll>[1]) {
    const decidedAll = await decideAll(ticked, review);
    onClose();
    return decidedAll;
  }

  // The buttons follow the last report, so that each has been scrolled past before it is decided.
  return (
    <Sheet title={t('review.aids.together.title')} onClose={onClose}>
      <Text size="sm" color="muted" className="px-4 pt-3">
        {t('review.aids.together.hint')}
      </Text>
      {sightings.map((sighting) => (
        <Report
          key={sighting.id}
          sighting={sighting}
          species={species}
          isTicked={!leftOut[sighting.id]}
          onTick={(isTicked) => setLeftOut({ ...leftOut, [sighting.id]: !isTicked })}
        />
      ))}
      {problem && <Notice tone="bad" className="mx-4 mt-3" message={problem} />}
      <View className="flex-row gap-2 p-4">
        <Button
          className="flex-1"
          variant="danger"
          label={t('review.aids.together.reject', { n })}
          disabled={busy || n === 0}
          onPress={() => setRejecting(true)}
        />
        <Button
          className="flex-1"
          variant="primary"
          label={t('review.aids.together.approve', { n })}
          busy={busy}
          disabled={n === 0}
          onPress={() => attempt(() => decide({ decision: 'approve' }))}
        />
      </View>
      {isRejecting && (
        <RejectSheet
          sightingId={sightings[0]!.id}
          title={t('review.aids.together.rejectTitle')}
          onReject={(reason) => decide({ decision: 'reject', reason })}
          onClose={() => setRejecting(false)}
        />
      )}
    </Sheet>
  );
}
