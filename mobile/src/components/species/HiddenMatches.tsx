import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/ui/Notice';

/** Says that a search found more than the filters let through. */
export function HiddenMatches({ count, onShow }: { count: number; onShow: () => void }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Notice
      tone="warn"
      icon="funnel-outline"
      className="mx-4 my-2"
      message={t('speciesPage.list.hidden', { count })}
      action={{ label: t('speciesPage.list.unhide'), onPress: onShow }}
    />
  );
}
