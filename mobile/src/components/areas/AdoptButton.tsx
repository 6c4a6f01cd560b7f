import type { SchoolClass } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { Row } from '~/components/ui/Row';
import { Sheet } from '~/components/ui/Sheet';
import { useDevice, useRecords } from '~/hooks/device';
import { toast, toastError } from '~/stores/toasts';

export function AdoptButton({ areaId }: { areaId: string }) {
  const { t } = useTranslation();
  const { records } = useDevice();
  const classes = useRecords('classes').map(({ record }) => record);
  const [choosing, setChoosing] = useState(false);

  function adopt(schoolClass: SchoolClass) {
    setChoosing(false);
    records
      .save('classes', schoolClass.id, { ...schoolClass, adoptedAreaId: areaId })
      .catch(toastError);
  }

  function start() {
    if (classes.length > 1) setChoosing(true);
    else if (classes[0]) adopt(classes[0]);
    else toast(t('areas.needsClass'));
  }

  const isAdopted =
    classes.length > 0 && classes.every(({ adoptedAreaId }) => adoptedAreaId === areaId);
  return (
    <>
      <Button
        variant="primary"
        icon="leaf-outline"
        label={t('areas.adopt')}
        disabled={isAdopted}
        onPress={start}
      />
      {choosing && (
        <Sheet title={t('areas.adoptTitle')} onClose={() => setChoosing(false)}>
          {classes.map((each) => (
            <Row key={each.id} title={each.name} onPress={() => adopt(each)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
