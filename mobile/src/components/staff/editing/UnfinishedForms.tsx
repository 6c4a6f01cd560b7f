import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/components/ui/IconButton';
import { Row } from '~/components/ui/Row';
import { ListHeading } from '~/components/ui/Section';
import { useDevice } from '~/hooks/device';
import { useUnfinishedForms } from '~/hooks/staff/useUnfinishedForms';
import { askToDiscard } from '~/hooks/useLeaveGuard';
import { toastError } from '~/stores/toasts';

/** Leads back to each editor that was left with unsaved changes. */
export function UnfinishedForms() {
  const { t } = useTranslation();
  const { unfinishedForms } = useDevice();
  const forms = useUnfinishedForms();
  if (forms.length === 0) return null;

  async function discard(formKey: string) {
    if (await askToDiscard()) await unfinishedForms.open(formKey).forget().catch(toastError);
  }

  return (
    <>
      <ListHeading title={t('staff.editor.unfinished')} />
      {forms.map(({ formKey, kind, name, path }) => {
        const title = name || t('common.noName');
        return (
          <Row
            key={formKey}
            icon="create-outline"
            title={title}
            detail={t(`imports.guide.kinds.${kind}`)}
            onPress={() => router.push(path as Href)}
            actions={
              <IconButton
                icon="trash-outline"
                label={t('staff.editor.discard', { name: title })}
                onPress={() => discard(formKey)}
              />
            }
          />
        );
      })}
    </>
  );
}
