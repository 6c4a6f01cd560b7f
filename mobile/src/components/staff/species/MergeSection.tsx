import { stricterProtection, type GuideSpecies } from '@field-guide/core';
import { namingApi } from '@field-guide/core/api/naming';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesPicker } from '~/components/species/SpeciesPicker';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Section } from '~/components/ui/Section';
import { useDevice } from '~/hooks/device';
import { useDraftGuide } from '~/hooks/staff/useDraftGuide';
import { useAttempt } from '~/hooks/useAttempt';
import { useRefresh } from '~/hooks/useServerData';
import { ask } from '~/stores/questions';
import { toast } from '~/stores/toasts';

export function MergeSection({ id, unsaved }: { id: string; unsaved: boolean }) {
  const { t } = useTranslation();
  const { api } = useDevice();
  const refresh = useRefresh();
  const guide = useDraftGuide().data;
  const { attempt, busy, problem } = useAttempt();
  const [picking, setPicking] = useState(false);
  const own = guide?.speciesById.get(id);
  if (!guide || !own) return null;
  const others = guide.species.filter((other) => other.id !== id && other.group === own.group);
  if (others.length === 0) return null;

  function questionOf(gone: GuideSpecies, survivor: GuideSpecies) {
    const names = { from: gone.commonName, name: survivor.commonName };
    const { published, sensitiveLocation } = stricterProtection(gone, survivor);
    const parts = [
      t('naming.merge.message', names),
      !published &&
        t(`naming.merge.${survivor.published ? 'unpublishes' : 'staysUnpublished'}`, names),
      sensitiveLocation && t('naming.merge.protects'),
    ];
    return {
      title: t('naming.merge.title', names),
      message: parts.filter(Boolean).join('\n\n'),
      confirmLabel: t('naming.merge.confirm'),
      destructive: true,
    };
  }

  const mergeInto = async (survivorId: string | null) => {
    const survivor = guide.speciesById.get(survivorId ?? '');
    if (!survivor || !(await ask(questionOf(own, survivor)))) return;
    await attempt(async () => {
      await api.call(namingApi.mergeSpecies, { params: { id }, body: { intoId: survivor.id } });
      toast(t('naming.merge.done', { name: survivor.commonName }));
      router.replace(`/staff/species/${survivor.id}`);
      await refresh();
    });
  };

  const speciesById = new Map(others.map((other) => [other.id, other]));
  return (
    <Section>
      <Button
        label={t('naming.merge.open')}
        disabled={unsaved}
        busy={busy}
        onPress={() => setPicking(true)}
      />
      {unsaved && <Notice message={t('naming.merge.saveFirst')} />}
      {problem && <Notice tone="bad" message={problem} />}
      {picking && (
        <SpeciesPicker
          guide={{ species: others, speciesById }}
          onPick={(survivorId) => void mergeInto(survivorId)}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
