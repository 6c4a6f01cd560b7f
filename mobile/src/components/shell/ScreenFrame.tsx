import { useIsFocused } from '@react-navigation/native';
import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { EmptyState } from '~/components/ui/EmptyState';
import { Screen } from '~/components/ui/Screen';
import { logError } from '~/lib/errors/errorLog';
import { createFormRescue, FormRescueContext } from '~/lib/formRescue';
import { goToTab } from '~/lib/navigation';

interface Props {
  children: ReactNode;
}

/** Keeps one screen's error from taking the rest of the app down. */
class CrashGuard extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };
  rescue = createFormRescue();

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error: unknown) {
    logError('app.render', error);
    if (this.rescue.noteCrash()) this.setState({ crashed: false });
  }

  leave = () => {
    goToTab('/');
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) {
      return <FormRescueContext value={this.rescue}>{this.props.children}</FormRescueContext>;
    }
    return (
      <Screen title={t('common.appName')}>
        <EmptyState
          icon="bandage-outline"
          title={t('common.crashed.title')}
          hint={t('common.crashed.hint')}
          action={{ label: t('common.goHome'), onPress: this.leave }}
        />
      </Screen>
    );
  }
}

/** Wraps each screen of a navigator. */
export function ScreenFrame({ children }: Props) {
  // On the web a covered tab stays in the page, where the Tab key would still reach it.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View className={`flex-1 ${hidden ? 'invisible' : ''}`}>
      <CrashGuard>{children}</CrashGuard>
    </View>
  );
}

/** For a navigator's `screenLayout`. */
export const frameScreen = ({ children }: Props) => <ScreenFrame>{children}</ScreenFrame>;
