import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/ui/Notice';
import { Section } from '~/components/ui/Section';
import type { Backlog } from '~/db/sync/status';
import { useSyncStatus } from '~/hooks/device';
import { useNextTry } from '~/hooks/useNextTry';

function BacklogNotice({ backlog }: { backlog: Backlog }) {
  const { t } = useTranslation();
  const { online } = useSyncStatus();
  const withNextTry = useNextTry();
  const { displayName: name, server, pending, failed, needs, reason } = backlog;
  const count = pending + failed;

  const sentences = [t(count > 0 ? 'sync.others.waiting' : 'sync.others.behind', { name, count })];
  if (needs) sentences.push(t(`sync.others.${needs}`, { name, server }));
  else if (!online && pending > 0) sentences.push(t('sync.noSignal'));
  else if (reason) sentences.push(withNextTry(reason));
  else if (pending > 0) sentences.push(t('sync.inLine'));
  if (failed > 0) sentences.push(t('sync.others.failed', { name, count: failed }));
  return <Notice tone="warn" icon="people-outline" message={sentences.join(' ')} />;
}

/** All that keeps the device from being synced, apart from the user's own records. */
export function SyncNotices() {
  const { t } = useTranslation();
  const { online, ownReason, guideReason, others } = useSyncStatus();
  const withNextTry = useNextTry();
  if (online && !ownReason && !guideReason && others.length === 0) return null;
  return (
    <Section>
      {!online && <Notice icon="cloud-offline-outline" message={t('sync.offlineNotice')} />}
      {online && ownReason && (
        <Notice tone="warn" message={withNextTry(t('sync.ownStalled', { reason: ownReason }))} />
      )}
      {online && guideReason && (
        <Notice
          tone="warn"
          message={withNextTry(t('sync.guideStalled', { reason: guideReason }))}
        />
      )}
      {others.map((backlog) => (
        <BacklogNotice key={backlog.key} backlog={backlog} />
      ))}
    </Section>
  );
}
