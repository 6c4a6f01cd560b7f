import type { ComponentType } from 'react';

import * as screens from './screens';

export const staffScreen = (name: keyof typeof screens): ComponentType => screens[name];
