import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/components/ui/IconButton';
import { Row } from '~/components/ui/Row';
import { useDevice } from '~/hooks/device';
import { forgetForm, useUnfinishedForms } from '~/hooks/useAutosavedForm';
import { askToDiscard } from '~/hooks/useLeaveGuard';

/** The way back to each form under `path` that was left half filled in. */
export function UnfinishedRows<Values>({
  path,
  nameOf,
}: {
  path: string;
  nameOf: (values: Values) => string;
}) {
  const { t } = useTranslation();
  const device = useDevice();
  return useUnfinishedForms<Values>(path).map(({ href, values }) => (
    <Row
      key={href}
      selected
      icon="create-outline"
      title={t('common.unfinished', { name: nameOf(values) })}
      onPress={() => router.push(href)}
      actions={
        <IconButton
          icon="trash-outline"
          label={t('common.discard')}
          onPress={async () => (await askToDiscard()) && forgetForm(device, href)}
        />
      }
    />
  ));
}
