import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SyncBadge } from '~/components/sync/SyncBadge';
import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { IconButton } from '~/components/ui/IconButton';
import { Notice } from '~/components/ui/Notice';
import { Screen } from '~/components/ui/Screen';
import type { ListedName } from '~/db/names/nameList';
import { useNameTakes } from '~/hooks/device';
import { progressOf, type Progress, type Sitting } from '~/lib/names/sitting';

interface Props {
  sitting: Sitting;
  steps: ListedName[];
  onPrevious: (() => void) | undefined;
  onJump: () => void;
  onEnd: () => void;
}

export function SittingEnd({ sitting, steps, onPrevious, onJump, onEnd }: Props) {
  const { t } = useTranslation();
  const takes = useNameTakes();
  const counted = (wanted: Progress) =>
    steps.filter((name) => progressOf(name, sitting, takes).progress === wanted).length;
  const unkept = counted('unkept');
  return (
    <Screen
      title={t('names.title')}
      actions={
        <>
          <SyncBadge />
          <IconButton icon="list-outline" label={t('names.jump')} onPress={onJump} />
        </>
      }
      footer={
        <View className="flex-row flex-wrap gap-2">
          {onPrevious && (
            <Button variant="plain" label={t('names.previous')} onPress={onPrevious} />
          )}
          <Button
            variant="primary"
            className="grow"
            label={t('names.end.finish')}
            onPress={onEnd}
          />
        </View>
      }
    >
      <EmptyState
        icon="mic-outline"
        title={t('names.end.title', { kept: counted('kept'), total: steps.length })}
        hint={t('names.end.hint')}
      />
      {unkept > 0 && (
        <Notice tone="warn" className="m-4" message={t('names.end.unkept', { count: unkept })} />
      )}
    </Screen>
  );
}
