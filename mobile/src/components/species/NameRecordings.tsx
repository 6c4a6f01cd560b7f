import {
  NAME_CLIP_KINDS,
  spellingOf,
  type GuideMedia,
  type GuideSpecies,
  type Nation,
} from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { ClipButton } from '~/components/audio/ClipButton';

import { NativeName } from './NativeName';
import { SourceLine } from './SourceLine';

interface Props {
  species: GuideSpecies;
  nation: Nation;
  media: GuideMedia[];
}

/** A nation's name for the species, with a button for each recording of it. */
export function NameRecordings({ species, nation, media }: Props) {
  const { t } = useTranslation();
  const kind = NAME_CLIP_KINDS[nation];
  const language = t(`common.nation.${nation}`);
  const [first, ...others] = media.filter((clip) => clip.kind === kind);
  const spelling = spellingOf(species[kind], first);
  return (
    <>
      <ClipButton label={language} files={first ? [first.file] : []} className="grow">
        {spelling ? <NativeName size="lg">{spelling}</NativeName> : null}
        <SourceLine text={first?.credit} />
      </ClipButton>
      {others.map(({ id, file, credit }, index) => (
        <ClipButton
          key={id}
          label={t('recordings.ofSpeaker', { language, number: index + 2 })}
          files={[file]}
        >
          <SourceLine text={credit} />
        </ClipButton>
      ))}
    </>
  );
}
