import { nameAmong } from '@field-guide/core/namesakes';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from '../accounts/accountList';
import { unsentOf } from '../records/accountData';
import type { Session } from '../session';
import { GUIDE_LANE, SERVER_LANE, type LaneOutcomes } from './lanes';
import type { SyncParts } from './syncAccounts';

/** `checking` has yet to hear from the server, and `stalled` has tried and failed. */
export type Badge = 'failed' | 'pending' | 'offline' | 'stalled' | 'checking' | 'synced';

/** What one person on this device has yet to send or to receive. */
export interface Backlog {
  key: string;
  displayName: string;
  server: string;
  pending: number;
  failed: number;
  /** What they must do before any of it can be sent. */
  needs: 'signIn' | 'theirServer' | null;
  /** Why their last sync failed, or else why one of their records is waiting. */
  reason: string | null;
}

export interface SyncStatus {
  badge: Badge;
  online: boolean;
  /** These two count the records of everyone on the device. */
  pending: number;
  failed: number;
  /** Why the user's own records, and the guide, could not be brought up to date. */
  ownReason: string | null;
  guideReason: string | null;
  others: Backlog[];
}

interface Parts extends SyncParts {
  session: StoreApi<Session>;
  outcomes: StoreApi<LaneOutcomes>;
}

function deriveStatus({ connection, accountList, dataByAccount, outcomes }: Parts): SyncStatus {
  const { hasNetwork, serverAnswers } = connection.link.getState();
  const { upToDate, setbacks } = outcomes.getState();
  const reasonOf = (lane: string) => (setbacks.get(lane) ?? setbacks.get(SERVER_LANE))?.message;

  function needsOf({ server, token }: Account): Backlog['needs'] {
    if (server !== connection.server.getState().url) return 'theirServer';
    return token ? null : 'signIn';
  }

  const { accounts } = accountList.store.getState();
  const people = accounts.map(({ user }) => user);
  const backlogs = accounts.map((account): Backlog => {
    const { key, server, user } = account;
    const changes = unsentOf(dataByAccount.of(key).store.getState());
    const pending = changes.filter(({ failed }) => !failed);
    const recordsReason = pending.find(({ problem }) => problem)?.problem?.message;
    return {
      key,
      server,
      displayName: nameAmong(people, user),
      pending: pending.length,
      failed: changes.length - pending.length,
      needs: needsOf(account),
      reason: setbacks.get(key)?.message ?? recordsReason ?? null,
    };
  });
  const online = hasNetwork && serverAnswers;
  const pending = backlogs.reduce((sum, backlog) => sum + backlog.pending, 0);
  const failed = backlogs.reduce((sum, backlog) => sum + backlog.failed, 0);
  const lanes = [SERVER_LANE, GUIDE_LANE, ...backlogs.map(({ key }) => key)];

  function badge(): Badge {
    if (failed > 0) return 'failed';
    if (pending > 0) return 'pending';
    if (!online) return 'offline';
    if (lanes.some((lane) => setbacks.has(lane))) return 'stalled';
    return lanes.every((lane) => upToDate.has(lane)) ? 'synced' : 'checking';
  }

  const activeKey = accountList.active()?.key;
  const isBehind = (backlog: Backlog) =>
    backlog.pending + backlog.failed > 0 || (online && backlog.reason !== null);
  return {
    badge: badge(),
    online,
    pending,
    failed,
    ownReason: (activeKey && reasonOf(activeKey)) ?? null,
    guideReason: reasonOf(GUIDE_LANE) ?? null,
    others: backlogs.filter((backlog) => backlog.key !== activeKey && isBehind(backlog)),
  };
}

/** What the badge and the Sync screen say. "Synced" vouches for everyone on the device. */
export function createSyncStatus(parts: Parts) {
  const store = createStore(() => deriveStatus(parts));
  const update = () => store.setState(deriveStatus(parts), true);
  // The session is renewed at each change to anyone's account or records.
  for (const source of [parts.session, parts.outcomes, parts.connection.link]) {
    source.subscribe(update);
  }
  return store;
}
