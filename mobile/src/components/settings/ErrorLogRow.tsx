import { useTranslation } from 'react-i18next';

import { Row } from '~/components/ui/Row';
import { shareErrorLog } from '~/lib/errors/shareErrorLog';
import { toastError } from '~/stores/toasts';

export function ErrorLogRow() {
  const { t } = useTranslation();
  return (
    <Row
      icon="share-outline"
      title={t('errorLog.share')}
      detail={t('errorLog.hint')}
      onPress={() => shareErrorLog().catch(toastError)}
    />
  );
}
