// npm runs this when it packs the package, when it installs it from git, and at every install in
// a checkout. Only the first two need a build; in a checkout the Makefile decides.
import path from 'node:path';

const root = path.join(import.meta.dirname, '..');
const isRunInCheckout = !path.relative(root, process.env.INIT_CWD ?? root).startsWith('..');

if (process.env.npm_command === 'pack' || !isRunInCheckout) {
  await import('./build-server.mjs');
  await import('./build-web.mjs');
}
