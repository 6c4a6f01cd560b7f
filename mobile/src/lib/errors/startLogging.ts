import { errorLog } from './errorLog';
import { logStore } from './logStore';
import { logUncaughtErrors } from './uncaught';

errorLog.storeIn(logStore);
logUncaughtErrors();
