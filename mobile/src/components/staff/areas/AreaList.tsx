import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '~/components/ui/Row';
import { Section } from '~/components/ui/Section';

import { GuideScreen } from '../GuideScreen';
import { PublishedTag } from '../PublishedTag';
import { AcreageNotice } from './AcreageNotice';

export function AreaList() {
  const { t } = useTranslation();
  const open = (id: string) => router.push(`/staff/areas/${id}`);
  return (
    <GuideScreen title={t('staff.areas.title')}>
      {({ areas }) => (
        <>
          <Section>
            <AcreageNotice areas={areas} />
          </Section>
          {areas.map(({ id, name, acres, published }) => (
            <Row
              key={id}
              title={name}
              detail={t('areas.acres', { acres })}
              tags={<PublishedTag published={published} />}
              onPress={() => open(id)}
            />
          ))}
          <Row icon="add-circle-outline" title={t('staff.areas.add')} onPress={() => open('new')} />
        </>
      )}
    </GuideScreen>
  );
}
