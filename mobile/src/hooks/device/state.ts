import type { RecordKind } from '@field-guide/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Guide } from '~/db/guide/contents';
import type { RecordView } from '~/db/records/views';
import type { Session } from '~/db/session';

import { useDevice } from './DeviceProvider';

function useSession<Slice>(selector: (session: Session) => Slice): Slice {
  return useStore(useDevice().session, selector);
}

export const useStartup = () => useStore(useDevice().startup);

export const useServer = () => useStore(useDevice().server.store);

export const usePreferences = () => useStore(useDevice().preferences.store);

export const useUser = () => useSession(({ user }) => user);

export function useAccounts() {
  return useSession(
    useShallow(({ switchable, hasPin, refusedEmail }: Session) => ({
      switchable,
      hasPin,
      refusedEmail,
    })),
  );
}

/** Newest first. */
export function useRecords<Kind extends RecordKind>(kind: Kind): RecordView<Kind>[] {
  return useSession(({ records }) => records[kind]);
}

export function useRecord<Kind extends RecordKind>(kind: Kind, id: string | null | undefined) {
  return useSession(({ records }): RecordView<Kind> | undefined =>
    records[kind].find(({ record }) => record.id === id),
  );
}

/** The user's recorded names that the server does not have in full, oldest first. */
export const useNameTakes = () => useSession(({ takes }) => takes);

export function useScreenState<Value>(key: string): Value | undefined {
  return useSession(({ screenState }) => screenState.get(key) as Value | undefined);
}

export function useOnline(): boolean {
  return useStore(useDevice().server.link, (link) => link.hasNetwork && link.serverAnswers);
}

export function useSyncStatus() {
  const { sync } = useDevice();
  const waiting = useSession((session) => session.waiting);
  return { ...useStore(sync.status), ...useStore(sync.store), waiting };
}

export function useGuide<Slice>(selector: (guide: Guide) => Slice): Slice {
  return useStore(useDevice().guide.store, selector);
}

/** Whether the server has sent something that this release cannot show. */
export function useNeedsNewerApp(): boolean {
  const forGuide = useGuide(({ needsNewerApp }) => needsNewerApp);
  const forRecords = useSession(({ needsNewerApp }) => needsNewerApp);
  const forLists = useStore(useDevice().api.store, ({ hasSkippedItems }) => hasSkippedItems);
  return forGuide || forRecords || forLists;
}

export function useGuideDownload() {
  const { guide } = useDevice();
  useEffect(() => guide.checkFiles(), [guide]);
  return useStore(guide.download);
}
