import { useTranslation } from 'react-i18next';

import { Tag } from '~/components/ui/Tag';

export function PublishedTag({ published }: { published: boolean }) {
  const { t } = useTranslation();
  return published ? (
    <Tag tone="good" label={t('staff.published')} />
  ) : (
    <Tag label={t('staff.unpublished')} />
  );
}
