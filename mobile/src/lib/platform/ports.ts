import type { Clock, Ports } from '~/db/ports';

import { api } from './api';
import { files } from './files';
import { secrets } from './secrets';
import { system } from './system';
import { values } from './values';

const clock: Clock = {
  now: () => Date.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};

export function platformPorts(): Ports {
  const { defaultServer, ...rest } = system;
  const fixedServer = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') || defaultServer;
  return { ...rest, fixedServer, api, values, files, secrets, clock };
}
