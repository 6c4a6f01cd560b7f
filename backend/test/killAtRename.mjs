// Loaded ahead of the command: kills its process, as kill -9 does, just before its nth rename.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import process from 'node:process';

let left = Number(process.env.KILL_AT_RENAME);

const fatal =
  (rename) =>
  (...args) => {
    if (--left === 0) process.kill(process.pid, 'SIGKILL');
    return rename(...args);
  };

fs.renameSync = fatal(fs.renameSync);
fs.promises.rename = fatal(fs.promises.rename);
syncBuiltinESMExports();
