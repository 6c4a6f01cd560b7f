import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '~/lib/navigation';
import { useIsWide } from '~/theme/theme';

import { IconButton } from './IconButton';
import { Docked, FormScroll } from './keyboard';
import { Heading } from './Text';

const WIDTHS = { oneColumn: 'max-w-3xl', twoColumns: 'max-w-6xl', whole: '' };

export interface ScreenProps {
  title: string;
  /** False where there is nowhere to go back to; a function where going back is not a route. */
  back?: false | (() => void);
  /** Controls at the right of the header. */
  actions?: ReactNode;
  /** Docked at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list or a map that scrolls by itself. */
  scroll?: boolean;
  /** How much of a wide screen the content takes. */
  width?: keyof typeof WIDTHS;
  children: ReactNode;
}

export function Screen(props: ScreenProps) {
  const {
    title,
    back = goBack,
    actions,
    footer,
    scroll = true,
    width = 'oneColumn',
    children,
  } = props;
  const { t } = useTranslation();
  const focused = useIsFocused();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const wide = useIsWide();
  const overTabs = !wide && tabBarHeight !== undefined;
  const column = `w-full self-center ${WIDTHS[wide ? width : 'oneColumn']}`;

  useEffect(() => {
    if (Platform.OS === 'web' && focused) document.title = `${title} · ${t('common.appName')}`;
  }, [focused, title, t]);

  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: overTabs ? 0 : insets.bottom }}>
      <View
        role="banner"
        className={`min-h-14 flex-row items-center gap-1 border-b border-line bg-surface pr-1 ${back ? 'pl-1' : 'pl-4'}`}
      >
        {back && <IconButton icon="chevron-back" label={t('common.back')} onPress={back} />}
        <Heading level={1} size={back ? 'lg' : 'xl'} numberOfLines={2} className="flex-1 py-1">
          {title}
        </Heading>
        {actions}
      </View>
      <View role="main" className="flex-1">
        {scroll ? (
          <FormScroll>
            <View className={`grow ${column}`}>{children}</View>
          </FormScroll>
        ) : (
          <View className={`flex-1 ${column}`}>{children}</View>
        )}
        {footer && (
          <Docked below={overTabs ? tabBarHeight : insets.bottom}>
            <View className="border-t border-line bg-surface">
              <View className={`w-full gap-2 self-center px-4 py-2 ${WIDTHS.oneColumn}`}>
                {footer}
              </View>
            </View>
          </Docked>
        )}
      </View>
    </View>
  );
}
