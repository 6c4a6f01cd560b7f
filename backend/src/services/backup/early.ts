import type { Context } from '../../context';
import { hasRoom } from '../diskSpace';
import { backUpAutomatically } from './automatic';
import { backUpBeforeImport, roomForBackup, type BackUp } from './beforeImport';

/**
 * For the command, whose own process is idle while a worker reads the files. The backup is begun at
 * once, and kept only if `work` asks for it and no other process has written meanwhile.
 */
export async function withEarlyBackup(context: Context, work: (backUp: BackUp) => Promise<void>) {
  const client = context.db.$client;
  const { dataDir } = context.settings;
  if (!hasRoom(dataDir, 'files', roomForBackup(context))) return work(backUpBeforeImport);

  const dataVersion = () => client.pragma('data_version', { simple: true });
  const versionAtStart = dataVersion();
  let decide!: (isWanted: boolean) => void;
  const isWanted = new Promise<boolean>((resolve) => (decide = resolve));
  // If it fails, the second try reports why.
  const isKept = backUpAutomatically(client, dataDir, 'import', isWanted).catch(() => false);
  try {
    await work(async () => {
      decide(dataVersion() === versionAtStart);
      if (!(await isKept)) await backUpBeforeImport(context);
    });
  } finally {
    decide(false);
    await isKept;
  }
}
