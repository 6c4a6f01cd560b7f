import { exportsApi } from '@field-guide/core/api/exports';
import { importsApi } from '@field-guide/core/api/imports';
import { IMPORT_LIMITS, type GuidePlan } from '@field-guide/core/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToggleField } from '~/components/forms/ToggleField';
import { AttemptButton } from '~/components/ui/AttemptButton';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useDevice } from '~/hooks/device';
import { useFileChoice } from '~/hooks/staff/useFileChoice';
import { useLongWork } from '~/hooks/staff/useLongWork';
import { useRefresh } from '~/hooks/useServerData';
import { saveFile } from '~/lib/saveFile';
import { toast, toastError } from '~/stores/toasts';

import { FileDrop } from './FileDrop';
import { PlanSheet } from './PlanSheet';
import { sendFiles } from './uploads';
import { WorkProgress } from './WorkProgress';

interface Planned {
  uploadId: string;
  publish: boolean;
  allow: string[];
  plan: GuidePlan;
}

export function GuideImport() {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const work = useLongWork();
  const refresh = useRefresh();
  const [publish, setPublish] = useState(false);
  const [progress, setProgress] = useState('');
  const [planned, setPlanned] = useState<Planned | null>(null);
  const [isChecking, setChecking] = useState(false);

  async function makePlan({ uploadId, publish, allow }: Omit<Planned, 'plan'>): Promise<Planned> {
    const request = { params: { id: uploadId }, body: { publish, allow } };
    return { uploadId, publish, allow, plan: await work.call(importsApi.planGuide, request) };
  }

  function planAgain(choice: Omit<Planned, 'plan'>) {
    if (isChecking) return;
    setChecking(true);
    makePlan(choice)
      .then((fresh) => setPlanned((open) => open && fresh), toastError)
      .finally(() => setChecking(false));
  }

  const { choose, take, busy, problem } = useFileChoice(
    { multiple: true, limitBytes: IMPORT_LIMITS.guideBytes },
    async (files) => {
      const uploadId = await sendFiles({ api: work, newId }, files, (index) =>
        setProgress(t('imports.sending', { number: index + 1, total: files.length })),
      );
      setProgress(t('imports.guide.checking'));
      setPlanned(await makePlan({ uploadId, publish, allow: [] }));
    },
  );

  async function apply({ uploadId, plan, ...options }: Planned) {
    const outcome = await work.call(importsApi.applyGuide, {
      params: { id: uploadId },
      body: { ...options, fingerprint: plan.fingerprint },
    });
    if (outcome.faultCount > 0) return setPlanned({ uploadId, ...options, plan: outcome });
    setPlanned(null);
    toast(t(outcome.alreadyImported ? 'imports.plan.alreadyImported' : 'imports.guide.applied'));
    await refresh();
  }

  return (
    <Section title={t('imports.guide.title')}>
      <Text size="sm" color="body">
        {t('imports.guide.hint')}
      </Text>
      <Text size="sm" color="body">
        {t('imports.plan.looseHint')}
      </Text>
      <ToggleField
        label={t('imports.guide.publish')}
        hint={t('imports.guide.publishHint')}
        value={publish}
        onChange={setPublish}
      />
      <Button
        icon="folder-open-outline"
        label={busy ? progress : t('imports.guide.choose')}
        busy={busy}
        onPress={choose}
      />
      {!planned && <WorkProgress work={work} />}
      <FileDrop disabled={busy || planned !== null} onDrop={take} />
      {problem && <Notice tone="bad" message={problem} />}
      {planned && (
        <PlanSheet
          plan={planned.plan}
          isChecking={isChecking}
          work={work}
          onAllow={(allow) => planAgain({ ...planned, allow })}
          onApply={() => apply(planned)}
          onClose={() => setPlanned(null)}
        />
      )}
    </Section>
  );
}

export function GuideExport() {
  const { t } = useTranslation();
  const { api } = useDevice();
  const save = async () => {
    const zip = await api.download(exportsApi.guide, { query: { sheets: 'xlsx' } });
    return saveFile('guide.zip', 'application/zip', zip);
  };
  return (
    <Section title={t('imports.export.title')}>
      <Text size="sm" color="body">
        {t('imports.export.hint')}
      </Text>
      <AttemptButton icon="download-outline" label={t('imports.export.start')} work={save} />
    </Section>
  );
}
