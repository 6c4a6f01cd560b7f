import { classFields, type SchoolClass } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OneFieldSheet } from '~/components/forms/OneFieldForm';
import { IconButton } from '~/components/ui/IconButton';
import { Row } from '~/components/ui/Row';
import { Sheet } from '~/components/ui/Sheet';
import { useDevice, useRecords } from '~/hooks/device';
import { CHOSEN_CLASS } from '~/hooks/school/trips';
import { toastError } from '~/stores/toasts';

import { NewClassForm } from './NewClassForm';

/** The class's name, with the ways to rename it, to choose another and to make another. */
export function ClassHeader({ schoolClass }: { schoolClass: SchoolClass }) {
  const { t } = useTranslation();
  const { records, screenState } = useDevice();
  const classes = useRecords('classes');
  const [open, setOpen] = useState<'classes' | 'name' | null>(null);
  const close = () => setOpen(null);
  return (
    <>
      <Row
        icon="school-outline"
        title={schoolClass.name}
        detail={t('classes.switch')}
        onPress={() => setOpen('classes')}
        actions={
          <IconButton
            icon="create-outline"
            color="muted"
            label={t('classes.rename')}
            onPress={() => setOpen('name')}
          />
        }
      />
      {open === 'classes' && (
        <Sheet title={t('classes.yours')} onClose={close}>
          {classes.map(({ record }) => (
            <Row
              key={record.id}
              title={record.name}
              selected={record.id === schoolClass.id}
              onPress={() => screenState.set(CHOSEN_CLASS, record.id).then(close, toastError)}
            />
          ))}
          <View className="p-4">
            <NewClassForm onMade={close} />
          </View>
        </Sheet>
      )}
      {open === 'name' && (
        <OneFieldSheet
          title={t('classes.rename')}
          label={t('classes.name')}
          hint={t('classes.nameHint')}
          schema={classFields.shape.name}
          initial={schoolClass.name}
          submitLabel={t('common.save')}
          onSubmit={(name) => records.save('classes', schoolClass.id, { ...schoolClass, name })}
          onClose={close}
        />
      )}
    </>
  );
}
