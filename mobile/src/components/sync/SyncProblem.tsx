import { soundOf } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { wouldSubmitDraft } from '~/db/records/ownVersion';
import { useDevice, type RecordView } from '~/hooks/device';
import { askThen } from '~/stores/questions';
import { toastError } from '~/stores/toasts';

const MENDS = { conflict: 'keepMine', deleted: 'saveAsNew', approved: null } as const;

interface Props {
  view: RecordView;
  /** Called once the record is mended or discarded, with its new id if it was saved as new. */
  onDone?: (newId: string | void) => void;
}

/** Why the server refused a record of any kind, and the ways to mend it. */
export function SyncProblem({ view, onDone }: Props) {
  const { t } = useTranslation();
  const { records, photos } = useDevice();
  const { kind, record, problem, sync } = view;
  if (sync !== 'failed' || !problem) return null;

  const mend = problem.code in MENDS ? MENDS[problem.code as keyof typeof MENDS] : 'retry';
  const isDraftBeside = mend === 'keepMine' && wouldSubmitDraft(view.unsentVersion, record);
  const lost = mend === 'saveAsNew' ? photos.notHeld(record) : [];
  const lostPhotos = lost.filter((url) => url !== soundOf(record)).length;
  const discard = () =>
    askThen(
      {
        title: t('sync.discardTitle'),
        message: t('sync.discardMessage'),
        confirmLabel: t('common.discard'),
        destructive: true,
      },
      () => records.discard(kind, record.id).then(onDone),
    );
  return (
    <View className="gap-2">
      <Notice tone="bad" message={t('sync.refused', { message: problem.message })} />
      {lostPhotos > 0 && (
        <Notice tone="warn" message={t('sightings.photos.lost', { count: lostPhotos })} />
      )}
      {lost.length > lostPhotos && <Notice tone="warn" message={t('recordings.sound.lost')} />}
      <View className="flex-row flex-wrap gap-2">
        {mend && (
          <Button
            pill
            label={t(isDraftBeside ? 'sightings.keepAsDraft' : `sync.mend.${mend}`)}
            onPress={() => records[mend](kind, record.id).then(onDone, toastError)}
          />
        )}
        <Button pill variant="danger" label={t('sync.discard')} onPress={discard} />
      </View>
    </View>
  );
}
