import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Heading } from './Text';

interface Props {
  title: string;
  /** Scrolls when it is long, so that it never crowds out the rest. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function FullScreen({ title, footer, onClose, children }: Props) {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <Overlay label={title} onClose={onClose}>
      <View className="flex-1 bg-surface" style={padding}>
        <View className="min-h-14 flex-row items-center border-b border-line pl-4 pr-1">
          <Heading size="lg" numberOfLines={1} className="flex-1">
            {title}
          </Heading>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {children}
        {footer && (
          <ScrollView tabIndex={0} className="max-h-[30%] grow-0 border-t border-line">
            <View className="gap-2 px-4 py-3">{footer}</View>
          </ScrollView>
        )}
      </View>
    </Overlay>
  );
}
