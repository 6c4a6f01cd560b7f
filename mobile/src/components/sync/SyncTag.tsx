import { useTranslation } from 'react-i18next';

import { Tag } from '~/components/ui/Tag';
import type { RecordView } from '~/hooks/device';

/** Nothing once the record is on the server. */
export function SyncTag({ view: { sync } }: { view: Pick<RecordView, 'sync'> }) {
  const { t } = useTranslation();
  if (sync === 'synced') return null;
  return <Tag tone={sync === 'failed' ? 'bad' : 'warn'} label={t(`sync.state.${sync}`)} />;
}
