import { useTranslation } from 'react-i18next';

import { ActivitySheet } from './ActivitySheet';
import { ContentRows } from './editing/ContentRows';
import { GuideScreen } from './GuideScreen';

export function Activities() {
  const { t } = useTranslation();
  return (
    <GuideScreen title={t('staff.activities.title')}>
      {({ activities }) => (
        <ContentRows
          kind="activities"
          rows={activities.map(({ id, title, gradeBand }) => ({
            id,
            title,
            detail: t('activities.grades', { gradeBand }),
          }))}
          editor={(stored, close) => stored && <ActivitySheet stored={stored} onClose={close} />}
        />
      )}
    </GuideScreen>
  );
}
