import { classFields } from '@field-guide/core';
import { recordApi } from '@field-guide/core/api/resources';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OneFieldForm } from '~/components/forms/OneFieldForm';
import { useDevice } from '~/hooks/device';
import { CHOSEN_CLASS } from '~/hooks/school/trips';
import { useEditChain } from '~/hooks/useEditChain';

/** Needs a connection, since only the server can give out a join code. */
export function NewClassForm({ onMade }: { onMade?: () => void }) {
  const { t } = useTranslation();
  const device = useDevice();
  const [id] = useState(device.newId);
  const chain = useEditChain([]);

  async function make(name: string) {
    const body = { name, edits: chain.extend() };
    await device.api.call(recordApi('classes').save, { params: { id }, body });
    await device.screenState.set(CHOSEN_CLASS, id);
    await device.sync.now();
    onMade?.();
  }

  return (
    <OneFieldForm
      label={t('classes.name')}
      hint={t('classes.nameHint')}
      schema={classFields.shape.name}
      submitLabel={t('classes.create')}
      onSubmit={make}
    />
  );
}
