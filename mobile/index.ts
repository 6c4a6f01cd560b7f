import './src/lib/noEval';
import './src/lib/errors/startLogging';
import './src/lib/cards/watchAddress';
import 'expo-router/entry';
// The system may start the background task with no screen mounted, so it is defined here.
import './src/lib/platform/backgroundSync';

import { clearLeftovers } from './src/lib/platform/cache';

clearLeftovers();
