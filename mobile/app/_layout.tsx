import '../global.css';
import '~/i18n';

import { AppFrame } from '~/components/shell/AppFrame';
import { KeyboardRoot } from '~/components/ui/keyboard';
import { GestureRoot } from '~/components/ui/touch';
import { DeviceProvider } from '~/hooks/device';
import { getDevice } from '~/lib/platform/device';
import { AppTheme } from '~/theme/AppTheme';

export { AppCrashed as ErrorBoundary } from '~/components/shell/AppCrashed';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <DeviceProvider device={getDevice()}>
      <GestureRoot>
        <KeyboardRoot>
          <AppTheme>
            <AppFrame />
          </AppTheme>
        </KeyboardRoot>
      </GestureRoot>
    </DeviceProvider>
  );
}
