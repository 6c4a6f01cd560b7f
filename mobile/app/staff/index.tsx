import { useTranslation } from 'react-i18next';

import { GuideScreen } from '~/components/staff/GuideScreen';
import { StaffHome } from '~/components/staff/StaffHome';

export default function StaffScreen() {
  const { t } = useTranslation();
  return (
    <GuideScreen title={t('staff.title')}>{(guide) => <StaffHome guide={guide} />}</GuideScreen>
  );
}
