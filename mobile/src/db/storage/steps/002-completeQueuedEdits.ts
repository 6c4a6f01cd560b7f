import type { StoreStep } from './step';

interface WithRecord {
  record?: object | null;
}
interface Confirmed {
  items?: Record<string, WithRecord | undefined>;
}

const anything = () => true;

/** Version 1 queued an edit without the fields that it did not know. Sent so, it would reset them. */
export const completeQueuedEdits: StoreStep = {
  version: 2,
  async run({ storage, sections }) {
    const list = await storage.read<{ accounts?: { key: string }[] }>('accounts', anything);
    for (const { key } of list?.accounts ?? []) {
      const root = `accounts/${key}`;
      await sections.changeStored(root, async () => {
        const queue = await storage.readAll<WithRecord>(`${root}/queue/`, anything);
        if (queue.size === 0) return;
        const confirmed = await storage.readFile<Confirmed>(`${root}/confirmed.json`, anything);
        for (const [recordKey, change] of queue) {
          const theirs = confirmed?.items?.[recordKey]?.record;
          if (!change.record || !theirs || 'deleted' in theirs) continue;
          const record = { ...theirs, ...change.record };
          await storage.write(`${root}/queue/${recordKey}`, { ...change, record });
        }
      });
    }
  },
};
