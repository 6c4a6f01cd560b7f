import { rejectReasonSchema } from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { UnfinishedTextSheet } from './UnfinishedTextSheet';

interface Props {
  sightingId: string;
  title: string;
  onReject: (reason: string) => Promise<boolean>;
  onClose: () => void;
}

export function RejectSheet({ sightingId, title, onReject, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <UnfinishedTextSheet
      keptAs={`reason/${sightingId}`}
      title={title}
      label={t('review.reason')}
      hint={t('review.reasonHint')}
      autoCorrect
      schema={rejectReasonSchema}
      submitLabel={t('review.reject')}
      onSubmit={onReject}
      onClose={onClose}
    />
  );
}
