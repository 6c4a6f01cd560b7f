import { areaAt, spellDateTime } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { useGuide } from '~/hooks/device';
import type { PhotoNews, usePhotoOrigin } from '~/hooks/sightings/usePhotoOrigin';
import type { SightingValues } from '~/hooks/sightings/values';
import { useAnnouncement } from '~/hooks/useAnnouncement';

interface Props {
  news: PhotoNews;
  values: SightingValues;
  actions: ReturnType<typeof usePhotoOrigin>;
}

function partsNamed(hasTime: boolean, hasPlace: boolean) {
  if (hasTime && hasPlace) return 'both';
  if (hasTime) return 'time';
  return hasPlace ? 'place' : null;
}

/** Says what a library photo's own time and place did to the report, and asks for what it lacks. */
export function PhotoOriginNotice({ news, values, actions }: Props) {
  const { t } = useTranslation();
  const { areas, settings } = useGuide((guide) => guide);
  const { origin, problem, replaced, answer } = news;
  const { takenAt, place } = origin;
  const facts = {
    time: takenAt && spellDateTime(takenAt, settings.timeZone),
    place: areaAt(areas, place)?.name ?? t('report.photo.onTheMap'),
  };

  const partsFound = problem ? null : partsNamed(Boolean(takenAt), Boolean(place));
  const inUse = partsNamed(
    Boolean(takenAt) && values.reading === null,
    Boolean(place) && values.placeFromPhoto,
  );
  const used = replaced && inUse ? t(`report.photo.used.${inUse}`, facts) : '';
  const offered = partsFound && !replaced ? t(`report.photo.offered.${partsFound}`, facts) : '';
  const lacking = problem ? 'both' : replaced && partsNamed(!takenAt, !place);
  const reason = problem ?? (takenAt ? 'noPlace' : 'noTime');
  const question =
    lacking && !answer
      ? `${t(`report.photo.why.${reason}`)} ${t(`report.photo.ask.${lacking}`)}`
      : '';
  const advice = lacking && answer === 'no' ? t(`report.photo.mend.${lacking}`) : '';
  useAnnouncement([used, offered, question, advice].join(' ').trim());

  return (
    <View aria-live="polite" className="gap-2">
      {used ? (
        <Notice
          tone="accent"
          icon="image-outline"
          message={used}
          action={{ label: t('report.photo.undo'), onPress: actions.putBack }}
        />
      ) : null}
      {offered ? (
        <Notice
          icon="image-outline"
          message={offered}
          action={{ label: t('report.photo.use'), onPress: () => actions.adopt(news) }}
        />
      ) : null}
      {question ? (
        <>
          <Notice tone="warn" icon="help-circle-outline" message={question} />
          <View className="flex-row flex-wrap gap-2">
            {(['yes', 'no'] as const).map((reply) => (
              <Button
                key={reply}
                pill
                className="grow"
                label={t(`report.photo.${reply}`)}
                onPress={() => actions.answer(news, reply)}
              />
            ))}
          </View>
        </>
      ) : null}
      {advice ? <Notice message={advice} /> : null}
    </View>
  );
}
