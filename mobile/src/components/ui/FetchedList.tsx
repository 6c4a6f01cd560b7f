import { spellDateTime } from '@field-guide/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuide } from '~/hooks/device';
import { messageOf } from '~/lib/messageOf';

import { Fetched } from './Fetched';
import { Notice } from './Notice';

interface Props<Data> {
  query: { data: Data | undefined; dataUpdatedAt: number; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A list from the server. While it cannot be refreshed, it says how old it is, and why. */
export function FetchedList<Data>({ query, children }: Props<Data>) {
  const { t } = useTranslation();
  const timeZone = useGuide((guide) => guide.settings.timeZone);
  return (
    <Fetched query={query}>
      {(data) => (
        <>
          {Boolean(query.error) && (
            <Notice
              tone="warn"
              className="m-4"
              message={t('common.outOfDate', {
                time: spellDateTime(query.dataUpdatedAt, timeZone),
                reason: messageOf(query.error),
              })}
              action={{ label: t('common.tryAgain'), onPress: () => query.refetch() }}
            />
          )}
          {children(data)}
        </>
      )}
    </Fetched>
  );
}
