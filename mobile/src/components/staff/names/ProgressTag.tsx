import { useTranslation } from 'react-i18next';

import { Tag } from '~/components/ui/Tag';
import type { Progress } from '~/lib/names/sitting';

const TAGS = {
  unkept: { tone: 'warn', words: 'names.notKept' },
  kept: { tone: 'good', words: 'names.kept' },
  refused: { tone: 'bad', words: 'sync.state.failed' },
} as const;

export function ProgressTag({ progress }: { progress: Progress }) {
  const { t } = useTranslation();
  if (progress === 'open') return null;
  return <Tag tone={TAGS[progress].tone} label={t(TAGS[progress].words)} />;
}
