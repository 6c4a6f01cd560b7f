import { randomBytes } from 'node:crypto';
import { rmSync, statfsSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Refusal } from '@field-guide/core';

const MOST_RESERVED_BYTES = 500_000_000;
const MOST_RESERVED_SHARE = 0.2;

/** Files stop first and new records later. The rest is for take-downs, deletes and signing in. */
const SHARE_OF_RESERVE = { files: 1, records: 0.5 };
type Growth = keyof typeof SHARE_OF_RESERVE;

const SPARE_FILE = 'spare-room';
const SPARE_BYTES = 16_000_000;
const FULL_BELOW_BYTES = 4_000_000;

function measure(folder: string) {
  const { bavail, blocks, bsize } = statfsSync(folder);
  const reserve = Math.min(MOST_RESERVED_BYTES, blocks * bsize * MOST_RESERVED_SHARE);
  return { free: bavail * bsize, reserve };
}

export function hasRoom(folder: string, growth: Growth, bytes = 0): boolean {
  const { free, reserve } = measure(folder);
  return free - bytes >= reserve * SHARE_OF_RESERVE[growth];
}

export function requireRoom(folder: string, growth: Growth, bytes = 0): void {
  if (hasRoom(folder, growth, bytes)) return;
  const message = "The server's disk is too full, so this was not saved. Tell whoever runs it.";
  throw new Refusal(507, 'disk_full', message);
}

/** Another program can fill the disk too, so some room is held in a file until it is needed. */
export function holdSpareRoom(dataDir: string): void {
  const file = join(dataDir, SPARE_FILE);
  if (statSync(file, { throwIfNoEntry: false })?.size === SPARE_BYTES) return;
  if (!hasRoom(dataDir, 'files', SPARE_BYTES)) return;
  // Random, since a disk that compresses would store zeros in no room at all.
  writeFileSync(file, randomBytes(SPARE_BYTES));
}

export function freeSpareRoomIfFull(dataDir: string): void {
  if (measure(dataDir).free < FULL_BELOW_BYTES) rmSync(join(dataDir, SPARE_FILE), { force: true });
}
