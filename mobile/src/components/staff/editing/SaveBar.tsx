import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import type { Clash, ContentFormState } from '~/hooks/staff/useContentForm';

const QUOTED_LENGTH = 200;

function ClashNotice({ clashes }: { clashes: Clash[] }) {
  const { t } = useTranslation();
  const lines = clashes.map(({ field, theirs }) => {
    const name = field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
    return typeof theirs === 'object'
      ? t('staff.editor.clash', { name })
      : t('staff.editor.clashQuoted', { name, theirs: String(theirs).slice(0, QUOTED_LENGTH) });
  });
  return <Notice tone="warn" message={[t('staff.editor.merged'), ...lines].join('\n')} />;
}

interface Props {
  state: ContentFormState;
  onSaved: (id: string) => void;
}

export function SaveBar({ state, onSaved }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {state.clashes && <ClashNotice clashes={state.clashes} />}
      {state.problem && <Notice tone="bad" message={state.problem} />}
      <Button
        variant="primary"
        label={t('common.save')}
        busy={state.busy}
        onPress={() => state.save(onSaved)}
      />
    </>
  );
}
