import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/ui/Notice';
import { askToDiscard } from '~/hooks/useLeaveGuard';

export function RestoredNotice({
  message,
  onStartOver,
}: {
  message: string;
  onStartOver: () => unknown;
}) {
  const { t } = useTranslation();
  const startOver = async () => (await askToDiscard()) && onStartOver();
  return (
    <Notice
      tone="accent"
      message={message}
      action={{ label: t('common.startOver'), onPress: startOver }}
    />
  );
}
