import type { ReactNode } from 'react';

import { FetchedList } from '~/components/ui/FetchedList';
import { Screen } from '~/components/ui/Screen';
import type { Guide } from '~/hooks/device';
import { useDraftGuide } from '~/hooks/staff/useDraftGuide';

/** A screen that shows some of the guide, unpublished parts included. */
export function GuideScreen({
  title,
  children,
}: {
  title: string;
  children: (guide: Guide) => ReactNode;
}) {
  return (
    <Screen title={title}>
      <FetchedList query={useDraftGuide()}>{children}</FetchedList>
    </Screen>
  );
}
