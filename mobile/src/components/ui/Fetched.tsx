import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf } from '~/lib/messageOf';

import { EmptyState, Loading } from './EmptyState';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows what a query fetched, or that it is loading, or why it failed. */
export function Fetched<Data>({ query, children }: Props<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Loading />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.notLoaded')}
      hint={messageOf(query.error)}
      action={{ label: t('common.tryAgain'), onPress: query.refetch }}
    />
  );
}
