import { LIMITS, type GuideSpecies } from '@field-guide/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '~/components/forms/Stepper';
import { SpeciesThumbnail } from '~/components/species/SpeciesThumbnail';
import { Notice } from '~/components/ui/Notice';
import { Row } from '~/components/ui/Row';
import { useTheme } from '~/theme/theme';

interface Props {
  species: GuideSpecies;
  tally: number;
  onChange: (speciesId: string, tally: number) => Promise<unknown>;
}

const isTally = (text: string) => /^\d*$/.test(text) && Number(text) <= LIMITS.tallyMax;

export function TallyRow({ species, tally, onChange }: Props) {
  const { t } = useTranslation();
  const { cramped } = useTheme();
  // What was typed shows until it is saved, and stays if it is not a tally.
  const [typed, setTyped] = useState<{ text: string; before: number } | null>(null);
  const beforeTyping = useRef<number | null>(null);

  async function change(text: string) {
    const before = (beforeTyping.current ??= tally);
    setTyped({ text, before });
    // Each key is saved, so a wrong number takes back the digits that led up to it.
    await onChange(species.id, isTally(text) ? Number(text) : before);
    if (text && isTally(text)) setTyped((latest) => (latest?.text === text ? null : latest));
  }

  const isWrong = typed !== null && !isTally(typed.text);
  return (
    <>
      <Row
        leading={!cramped && <SpeciesThumbnail speciesId={species.id} />}
        title={species.commonName}
        actions={
          <Stepper
            label={species.commonName}
            value={typed?.text ?? String(tally)}
            stepFrom={isWrong ? tally : undefined}
            min={0}
            max={LIMITS.tallyMax}
            invalid={isWrong}
            onChange={change}
            onTypingEnd={() => (beforeTyping.current = null)}
          />
        }
      />
      {isWrong && (
        <Notice
          tone="bad"
          className="m-2"
          message={t('activities.tally.wrong', { most: LIMITS.tallyMax, tally: typed.before })}
        />
      )}
    </>
  );
}
