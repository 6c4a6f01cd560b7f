import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { logAs } from '~/lib/errors/errorLog';

import { getDevice } from './device';

const TASK = 'sync-queue';

/** The systems run it no more often than this, and do not promise to run it at all. */
const INTERVAL_MINUTES = 15;

// Defined as the bundle loads, because the system may start the app for this task alone.
defineTask(TASK, async () => {
  const device = getDevice();
  await device.start();
  await device.sync.now();
  return device.startup.getState().ready
    ? BackgroundTaskResult.Success
    : BackgroundTaskResult.Failed;
});

// Where background work is not allowed, the queue is sent when the app is next opened.
registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(logAs('sync.background'));
