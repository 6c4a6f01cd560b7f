import Constants from 'expo-constants';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { errorLog } from './errorLog';
import { shareText } from './shareText';

export function shareErrorLog(): Promise<void> {
  const system = Platform.OS === 'web' ? navigator.userAgent : `${Platform.OS} ${Platform.Version}`;
  const heading = `${t('common.appName')} ${Constants.expoConfig?.version}\n${system}`;
  const entries = errorLog.read();
  const body = entries.length > 0 ? entries : [t('errorLog.empty')];
  return shareText('field-guide-errors.txt', `${[heading, ...body].join('\n\n')}\n`);
}
