import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListenButton } from '~/components/audio/ListenButton';
import { NativeName } from '~/components/species/NativeName';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Row } from '~/components/ui/Row';
import { Section } from '~/components/ui/Section';
import type { NameTake } from '~/db/names/take';
import { useDevice } from '~/hooks/device';
import { useWhyWaiting } from '~/hooks/useWhyWaiting';
import { saveCopy } from '~/lib/saveFile';
import { askThen } from '~/stores/questions';
import { toastError } from '~/stores/toasts';

import { SyncTag } from './SyncTag';

/** What can be done with a take that will not be sent as it is. */
function TakeChoices({ take }: { take: NameTake }) {
  const { t } = useTranslation();
  const device = useDevice();
  const takes = () => device.names().takes;
  const { problem, failed, isUploaded, spelling, theirSpelling } = take;
  const isClash = theirSpelling !== undefined;

  async function save() {
    const file = await takes().fileOf(take);
    const name = `${take.title} ${t(`takes.slots.${take.slot}`)}`.replace(/[^\w-]+/g, '-');
    await saveCopy(name + file.name.slice(file.name.lastIndexOf('.')), file);
  }

  const discard = () =>
    askThen(
      {
        title: t('takes.discardTitle'),
        message: t(isUploaded ? 'takes.discardUploaded' : 'takes.discardMessage'),
        confirmLabel: t('common.discard'),
        destructive: true,
      },
      () => takes().discard(take),
    );
  // Nothing is lost, as the recording's caption has this spelling.
  const keepTheirs = () => takes().discard(take).catch(toastError);
  const retry = () => takes().retry(take.id).catch(toastError);

  const refusal = isUploaded ? 'takes.spellingRefused' : 'takes.refused';
  return (
    <Section>
      {failed && <Notice tone="bad" message={t(refusal, { message: problem?.message })} />}
      {isClash && (
        <NativeName>{t('takes.theirs', { text: theirSpelling || t('common.none') })}</NativeName>
      )}
      {spelling && <NativeName>{t('takes.mine', { text: spelling.text })}</NativeName>}
      <View className="flex-row flex-wrap gap-2">
        <ListenButton pill file={take.file} />
        {failed && (
          <Button pill label={t(isClash ? 'takes.useMine' : 'sync.mend.retry')} onPress={retry} />
        )}
        {isClash ? (
          <Button pill label={t('takes.keepTheirs')} onPress={keepTheirs} />
        ) : (
          <>
            <Button pill label={t('takes.save')} onPress={() => save().catch(toastError)} />
            <Button pill variant="danger" label={t('takes.discard')} onPress={discard} />
          </>
        )}
      </View>
    </Section>
  );
}

/** A recorded name on the Sync screen. */
export function WaitingTake({ take }: { take: NameTake }) {
  const { t } = useTranslation();
  const whyWaiting = useWhyWaiting(take);
  const { isKept, failed, subjectId, slot } = take;
  const why = isKept ? whyWaiting : t('takes.unkept');
  const open = () => router.push(`/staff/names?subject=${subjectId}&slot=${slot}`);
  return (
    <>
      <Row
        title={t('sync.item', { kind: t(`takes.slots.${slot}`), name: take.title })}
        detail={failed ? undefined : why}
        tags={<SyncTag view={{ sync: failed ? 'failed' : 'pending' }} />}
        onPress={isKept ? undefined : open}
      />
      {(failed || !isKept) && <TakeChoices take={take} />}
    </>
  );
}
