import { taxonNameSchema } from '@field-guide/core';
import { namingApi } from '@field-guide/core/api/naming';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OneFieldForm } from '~/components/forms/OneFieldForm';
import { Fetched } from '~/components/ui/Fetched';
import { Notice } from '~/components/ui/Notice';
import { Row } from '~/components/ui/Row';
import { ListHeading } from '~/components/ui/Section';
import { Sheet } from '~/components/ui/Sheet';
import { useAttempt } from '~/hooks/useAttempt';
import { useFetch } from '~/hooks/useServerData';

interface Props {
  initial: string;
  onName: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function UnlistedNameSheet({ initial, onName, onClose }: Props) {
  const { t } = useTranslation();
  const { attempt, busy, problem } = useAttempt();
  const name = (chosen: string) => onName(chosen).then(onClose);
  return (
    <Sheet title={t('naming.title')} onClose={onClose}>
      <View className="gap-3 p-4">
        <OneFieldForm
          label={t('naming.name')}
          hint={t('naming.nameHint')}
          initial={initial}
          schema={taxonNameSchema}
          submitLabel={t('naming.save')}
          onSubmit={name}
        />
        {problem && <Notice tone="bad" message={problem} />}
      </View>
      <Fetched query={useFetch(namingApi.listUnlisted)}>
        {({ items }) => (
          <>
            {items.length > 0 && <ListHeading title={t('naming.earlier')} />}
            {items.map((animal) => (
              <Row
                key={animal.name}
                title={animal.name}
                detail={t('naming.sightings', { count: animal.sightings })}
                onPress={() => busy || attempt(() => name(animal.name))}
              />
            ))}
          </>
        )}
      </Fetched>
    </Sheet>
  );
}
