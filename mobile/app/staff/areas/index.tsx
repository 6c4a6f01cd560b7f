import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AcreageNotice } from '~/components/staff/areas/AcreageNotice';
import { GuideScreen } from '~/components/staff/GuideScreen';
import { PublishedTag } from '~/components/staff/PublishedTag';
import { Row } from '~/components/ui/Row';
import { Section } from '~/components/ui/Section';

export default function StaffAreasScreen() {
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
              trailing={<PublishedTag published={published} />}
              onPress={() => open(id)}
            />
          ))}
          <Row icon="add-circle-outline" title={t('staff.areas.add')} onPress={() => open('new')} />
        </>
      )}
    </GuideScreen>
  );
}
