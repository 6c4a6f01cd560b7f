import { emailSchema, Refusal } from '@field-guide/core';
import { Command } from 'commander';

import type { Context } from '../context';
import { VERSION } from '../installation';
import type { BackUp } from '../services/backup/beforeImport';
import { readSettings, SetupError } from '../settings';
import { stopIfCancelled } from '../workers/job';
import type { CommandOptions } from './importPath';
import { OCCURRENCE_OPTIONS } from './occurrenceOptions';
import { withProgress } from './progress';

// Each command imports its own code as it runs, so that none waits for another's libraries.

const SETTINGS_HELP = `
Settings, read from the environment:
  PORT, HOST           where to listen (8470, 127.0.0.1)
  DATA_DIR             the folder that holds all data (./data)
  SMTP_URL, MAIL_FROM  how to send sign-in codes (without them, codes are shown here)
  SERVICE_BOX          west,south,east,north (-115.0,46.9,-113.5,48.1)
  TIME_ZONE            for every date shown or exported (America/Denver)
  TRUST_PROXY          the address of the HTTPS proxy in front, if there is one`;

async function withStore(work: (context: Context) => unknown): Promise<void> {
  const { openStore } = await import('../startup/openStore');
  const { stopWorkers } = await import('../workers/pool');
  const context = await openStore(readSettings(process.env));
  try {
    await work(context);
  } finally {
    await stopWorkers();
    context.close();
  }
}

async function addReviewer(address: string): Promise<void> {
  const { data: email, error } = emailSchema.safeParse(address);
  if (error) throw new SetupError(error.issues[0]!.message);
  const { appointReviewer } = await import('../services/accounts/users');
  await withStore((context) => appointReviewer(context, email));
  console.log(`${email} is a reviewer, and can sign in now.`);
}

async function runImport(path: string, options: CommandOptions): Promise<void> {
  const { stopWorkers, warmUpForImport } = await import('../workers/pool');
  const workerReady = warmUpForImport();
  await withStore(async (context) => {
    const { importPath } = await import('./importPath');
    const { withEarlyBackup } = await import('../services/backup/early');
    const run = async (backUp?: BackUp) => {
      await withProgress(() => workerReady.then(stopIfCancelled));
      await importPath(context, path, options, backUp);
    };
    await (options.plan ? run() : withEarlyBackup(context, run));
  }).finally(stopWorkers);
}

const program = new Command('field-guide')
  .description("The Wildlife Field Guide's server and its tools.")
  .version(VERSION)
  .addHelpText('after', SETTINGS_HELP);

program
  .command('serve')
  .description('run the API, the web app and the student page')
  .action(async () => (await import('./serve')).serve());
program
  .command('demo')
  .description('run with made-up data in a throwaway folder, on this computer only')
  .action(async () => (await import('./serve')).demo());
program
  .command('add-reviewer <email>')
  .description('make this address a reviewer')
  .action(addReviewer);
const importCommand = program
  .command('import <file-or-folder>')
  .description('import a guide folder or zip, one of its sheets or shapes, or occurrence records')
  .option('--publish', 'publish the imported species and areas, unless a row says no', false)
  .option('--plan', 'show what would change in the guide, and save nothing')
  .option('--allow <row...>', 'let a row, such as species.csv:4, undo a protection or withdrawal')
  .action(runImport);
for (const option of OCCURRENCE_OPTIONS) importCommand.addOption(option);
program
  .command('export-guide <dir>')
  .description('write the whole guide as a folder that import reads')
  .action((folder: string) =>
    withStore(async (context) => {
      const { exportGuide } = await import('../services/imports/guide/exportGuide');
      console.log(`Wrote ${await exportGuide(context, folder)} files to ${folder}`);
    }),
  );
program
  .command('backup <file>')
  .description('write the database and media to one zip; safe while the server runs')
  .action(async (file: string) => (await import('./backups')).backup(file));
program
  .command('restore <file>')
  .description('check a backup and put it in DATA_DIR; stop the server first')
  .option('--replace', 'replace the data that is there, which is moved aside')
  .action(async (file: string, options: { replace?: boolean }) =>
    (await import('./backups')).restore(file, options),
  );

await program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  // These are the operator's to mend, so a line is enough. Anything else is a bug, with its stack.
  const isDiskFault = error.syscall ?? /^SQLITE_(FULL|IOERR|CANTOPEN|BUSY)/.test(error.code ?? '');
  if (!(error instanceof SetupError || error instanceof Refusal || isDiskFault)) throw error;
  console.error(error.message);
  process.exitCode = 1;
});
