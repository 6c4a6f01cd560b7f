import type { SightingState } from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { Tag } from '~/components/ui/Tag';

const TONES = { draft: 'neutral', submitted: 'accent', approved: 'good', rejected: 'bad' } as const;

export function StateTag({ state }: { state: SightingState }) {
  const { t } = useTranslation();
  return <Tag tone={TONES[state]} label={t(`common.state.${state}`)} />;
}
