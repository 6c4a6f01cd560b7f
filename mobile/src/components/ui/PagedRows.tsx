import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pages } from '~/hooks/useServerData';

import { Button } from './Button';
import { FetchedList } from './FetchedList';

interface Props<Item> {
  query: Pages<Item>;
  empty: ReactNode;
  children: (item: Item) => ReactNode;
}

/** A list from the server, a page at a time. */
export function PagedRows<Item>({ query, empty, children }: Props<Item>) {
  const { t } = useTranslation();
  return (
    <FetchedList query={query}>
      {(items) => (
        <>
          {items.length === 0 && !query.hasNextPage ? empty : items.map(children)}
          {query.hasNextPage && (
            <Button
              variant="plain"
              label={t('common.loadMore')}
              busy={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </>
      )}
    </FetchedList>
  );
}
