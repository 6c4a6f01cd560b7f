import type { GuideSpecies, SightingWithByline } from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/ui/Notice';

interface Props {
  /** The head of each of the queue's sections. */
  waiting: SightingWithByline[];
  /** Those that the reviewer has before them already. */
  inView: SightingWithByline[];
  speciesOf: (id: string | null) => GuideSpecies | undefined;
  onOpen: (sighting: SightingWithByline) => void;
}

/** Tells of the most urgent alert that the section, the filters or the open pane hides. */
export function AlertNotice({ waiting, inView, speciesOf, onOpen }: Props) {
  const { t } = useTranslation();
  const hidden = waiting.filter(
    ({ id, speciesId }) => speciesOf(speciesId)?.alert && !inView.some((each) => each.id === id),
  );
  const first = hidden.find(({ unconfirmed }) => !unconfirmed) ?? hidden[0];
  if (!first) return null;
  const name = speciesOf(first.speciesId)?.commonName;
  const section = t(first.sensitive ? 'review.sections.sensitive' : 'review.sections.ordinary');
  return (
    <Notice
      tone={first.unconfirmed ? 'warn' : 'bad'}
      className="m-2"
      message={t('review.aids.waitingApart', { name, section })}
      action={{ label: t('review.aids.openAlert'), onPress: () => onOpen(first) }}
    />
  );
}
