import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Tag } from '~/components/ui/Tag';
import { useSyncStatus } from '~/hooks/device';

function useBadge(): Parameters<typeof Tag>[0] {
  const { t } = useTranslation();
  const { online, pending, failed } = useSyncStatus();
  if (failed > 0) {
    return { tone: 'bad', icon: 'alert-circle-outline', label: t('sync.failed', { n: failed }) };
  }
  if (pending > 0) {
    const icon = online ? 'cloud-upload-outline' : 'cloud-offline-outline';
    return { tone: 'warn', icon, label: t('sync.pending', { n: pending }) };
  }
  if (!online) return { tone: 'neutral', icon: 'cloud-offline-outline', label: t('sync.offline') };
  return { tone: 'good', icon: 'cloud-done-outline', label: t('sync.synced') };
}

export function SyncBadge() {
  const { t } = useTranslation();
  const badge = useBadge();
  return (
    <Pressable
      role="button"
      aria-label={t('sync.badge', { state: badge.label })}
      aria-live="polite"
      onPress={() => router.push('/sync')}
      className="min-h-11 justify-center rounded-full active:opacity-70"
    >
      <Tag {...badge} />
    </Pressable>
  );
}
