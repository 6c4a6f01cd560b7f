import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';

import { Pressable } from '~/components/ui/Pressable';
import { Tag } from '~/components/ui/Tag';
import { useSyncStatus } from '~/hooks/device';

function useBadge(): Parameters<typeof Tag>[0] {
  const { t } = useTranslation();
  const { badge, online, pending, failed } = useSyncStatus();
  switch (badge) {
    case 'failed': {
      const label = t(pending > 0 ? 'sync.failedAndPending' : 'sync.failed', {
        n: failed,
        pending,
      });
      return { tone: 'bad', icon: 'alert-circle-outline', label };
    }
    case 'pending': {
      const icon = online ? 'cloud-upload-outline' : 'cloud-offline-outline';
      return { tone: 'warn', icon, label: t('sync.pending', { n: pending }) };
    }
    case 'offline':
      return { tone: 'neutral', icon: 'cloud-offline-outline', label: t('sync.offline') };
    case 'stalled':
      return { tone: 'warn', icon: 'warning-outline', label: t('sync.offline') };
    case 'checking':
      return { tone: 'neutral', icon: 'sync-outline', label: t('sync.state.pending') };
    case 'synced':
      return { tone: 'good', icon: 'cloud-done-outline', label: t('sync.synced') };
  }
}

export function SyncBadge() {
  const { t } = useTranslation();
  const badge = useBadge();
  const name = t('sync.badge', { state: badge.label });
  const focused = useIsFocused();
  const announced = useRef(name);

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios' && focused && name !== announced.current)
      AccessibilityInfo.announceForAccessibility(name);
    announced.current = name;
  }, [focused, name]);

  return (
    <Pressable
      role="button"
      aria-label={name}
      aria-live="polite"
      onPress={() => router.push('/sync')}
      className="min-h-11 max-w-[50%] justify-center rounded-full active:opacity-70"
    >
      <Tag {...badge} />
    </Pressable>
  );
}
