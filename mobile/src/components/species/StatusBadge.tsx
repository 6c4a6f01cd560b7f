import type { ConservationStatus } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

/** The Red List's colours. Only the darkest gives white text enough contrast. */
const FILLS: Record<ConservationStatus, string> = {
  LC: '#60C659',
  NT: '#CCE226',
  VU: '#F9E814',
  EN: '#FC7F3F',
  CR: '#D81E05',
  DD: '#D1D1C6',
  NE: '#E5E7EB',
};

export function StatusBadge({ status }: { status: ConservationStatus }) {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      aria-label={t(`common.status.${status}`)}
      className="min-w-8 items-center rounded-md px-1.5 py-0.5"
      style={{ backgroundColor: FILLS[status] }}
    >
      <Text className={`text-xs font-bold ${status === 'CR' ? 'text-white' : 'text-black'}`}>
        {status}
      </Text>
    </View>
  );
}
