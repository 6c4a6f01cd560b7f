import type { ContentKind, ContentOf } from '@field-guide/core';
import { contentApi } from '@field-guide/core/api/resources';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Fetched } from '~/components/ui/Fetched';
import { Screen } from '~/components/ui/Screen';
import { readToEdit } from '~/db/needsNewerApp';
import { useDevice } from '~/hooks/device';

export const NEW = 'new';

interface Props<Kind extends ContentKind> {
  kind: Kind;
  /** A record's id, or NEW. */
  id: string;
  /** Puts the waiting or failed state in a screen or a sheet. */
  frame: (state: ReactNode) => ReactNode;
  children: (record: ContentOf<Kind> | undefined) => ReactNode;
}

/** Fetches a record once as its editor opens, so that the editor knows which version it changes. */
export function Stored<Kind extends ContentKind>({ kind, id, frame, children }: Props<Kind>) {
  const { api } = useDevice();
  const query = useQuery({
    queryKey: [kind, id, useId()],
    queryFn: async () =>
      readToEdit(kind, await api.callUnchecked(contentApi(kind).read, { params: { id } })),
    enabled: id !== NEW,
    staleTime: 'static',
  });
  if (id === NEW || query.data) return children(query.data);
  return frame(<Fetched query={query}>{() => null}</Fetched>);
}

/** The same for an editor with a screen of its own, whose id is in the route. */
export function StoredInRoute<Kind extends ContentKind>(
  props: Pick<Props<Kind>, 'kind' | 'children'>,
) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Stored
      key={id}
      id={id}
      frame={(state) => <Screen title={t('common.edit')}>{state}</Screen>}
      {...props}
    />
  );
}
