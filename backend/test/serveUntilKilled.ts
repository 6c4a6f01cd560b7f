import { buildApp } from '../src/app';
import { openStore } from '../src/context';
import { readSettings } from '../src/settings';

const app = await buildApp(await openStore(readSettings({ DATA_DIR: process.argv[2] })));
process.on('disconnect', () => process.exit());
process.send!(await app.listen({ host: '127.0.0.1', port: 0 }));
