import type { GuideContent } from '@field-guide/core';
import type { ReactNode } from 'react';

import { Fetched } from '~/components/ui/Fetched';
import { Screen } from '~/components/ui/Screen';
import { useDraftGuide } from '~/hooks/staff/useDraftGuide';

/** A screen that shows some of the guide, unpublished parts included. */
export function GuideScreen({
  title,
  children,
}: {
  title: string;
  children: (guide: GuideContent) => ReactNode;
}) {
  return (
    <Screen title={title}>
      <Fetched query={useDraftGuide()}>{children}</Fetched>
    </Screen>
  );
}
