import { LIMITS } from '@field-guide/core';
import { followUpsApi, type FollowUp } from '@field-guide/core/api/followUps';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '~/components/forms/TextField';
import { ToggleField } from '~/components/forms/ToggleField';
import { Button } from '~/components/ui/Button';
import { Fetched } from '~/components/ui/Fetched';
import { Notice } from '~/components/ui/Notice';
import { Section } from '~/components/ui/Section';
import { sightingsApi } from '@field-guide/core/api/sightings';
import { useDevice } from '~/hooks/device';
import { useUnfinishedText } from '~/hooks/staff/useUnfinishedText';
import { useAttempt } from '~/hooks/useAttempt';
import { useFetch } from '~/hooks/useServerData';
import { toast } from '~/stores/toasts';

function FollowUpForm({ id, fetched }: { id: string; fetched: FollowUp }) {
  const { t } = useTranslation();
  const { api } = useDevice();
  const client = useQueryClient();
  const { attempt, busy, problem } = useAttempt();
  const typed = useUnfinishedText(`staffNote/${id}`);
  const [answered, setAnswered] = useState(fetched);
  const stored = answered.revision > fetched.revision ? answered : fetched;
  const isUnsaved = typed.text !== null && typed.text !== stored.note;

  async function send(changes: Partial<FollowUp>) {
    try {
      const body = { ...stored, ...changes };
      setAnswered(await api.call(followUpsApi.saveFollowUp, { params: { id }, body }));
    } finally {
      for (const { path } of [followUpsApi.readFollowUp, sightingsApi.list]) {
        void client.invalidateQueries({ queryKey: [path] });
      }
    }
  }

  async function saveNote() {
    await send({ note: typed.text ?? stored.note });
    typed.forget();
    toast(t('review.aids.followUp.saved'));
  }

  return (
    <>
      <ToggleField
        label={t('review.aids.followUp.done')}
        value={stored.followedUp}
        onChange={(followedUp) => busy || attempt(() => send({ followedUp }))}
      />
      <TextField
        multiline
        label={t('review.aids.followUp.note')}
        hint={t('review.aids.followUp.hint')}
        maxLength={LIMITS.noteLength}
        editable={!busy}
        value={typed.text ?? stored.note}
        onChangeText={typed.keep}
        error={problem}
      />
      {isUnsaved && stored.note !== '' && (
        <Notice message={t('review.aids.followUp.stored', { note: stored.note })} />
      )}
      {isUnsaved && (
        <Button
          label={t('review.aids.followUp.save')}
          busy={busy}
          onPress={() => attempt(saveNote)}
        />
      )}
    </>
  );
}

/** What staff did about an alert. */
export function FollowUpSection({ sightingId: id }: { sightingId: string }) {
  const { t } = useTranslation();
  const query = useFetch(followUpsApi.readFollowUp, { params: { id } });
  return (
    <Section title={t('review.aids.followUp.title')}>
      <Fetched query={query}>{(fetched) => <FollowUpForm id={id} fetched={fetched} />}</Fetched>
    </Section>
  );
}
