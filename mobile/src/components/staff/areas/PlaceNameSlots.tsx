import { mediaKindsFor, PLACE_NAME_LANGUAGES, placeNameClips } from '@field-guide/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MediaRows } from '~/components/staff/editing/MediaRows';
import { Button } from '~/components/ui/Button';
import { Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useDraftGuide } from '~/hooks/staff/useDraftGuide';

const ADD_LABELS = { salish: 'staff.areas.addSalish', english: 'staff.areas.addEnglish' } as const;

export function PlaceNameSlots({ areaId }: { areaId: string }) {
  const { t } = useTranslation();
  const guide = useDraftGuide().data;
  if (!guide) return null;
  const clips = placeNameClips(guide.mediaByArea.get(areaId) ?? []);
  const lacking = PLACE_NAME_LANGUAGES.find(
    (each) => !clips.some(({ language }) => language === each),
  );
  return (
    <>
      <Section title={t('staff.areas.clips')}>
        <Text size="sm" color="muted">
          {t('staff.areas.clipsHint')}
        </Text>
        {lacking && (
          <Button
            icon="mic-outline"
            label={t('names.recordPlace')}
            onPress={() => router.push(`/staff/names?subject=${areaId}&slot=${lacking}`)}
          />
        )}
      </Section>
      {PLACE_NAME_LANGUAGES.map((language, position) => {
        const inSlot = clips.filter((clip) => clip.language === language);
        // An older app knows no languages, and plays by the position.
        return (
          <MediaRows
            key={language}
            owner={{ areaId, language, position }}
            kinds={mediaKindsFor('area')}
            media={inSlot}
            addLabel={inSlot.length === 0 ? t(ADD_LABELS[language]) : undefined}
          />
        );
      })}
    </>
  );
}
