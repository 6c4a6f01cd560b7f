import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMeantPress } from '~/hooks/useMeantPress';
import { useIsWide } from '~/theme/theme';

import { IconButton } from './IconButton';
import { AboveKeyboard } from './keyboard';
import { Overlay } from './Overlay';
import { Heading } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** Takes the full height and leaves scrolling to a list inside it. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted; a centred dialog on a wide screen. */
export function Sheet({ title, onClose, tall, footer, children }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  const isMeant = useMeantPress();
  return (
    <Overlay label={title} onClose={onClose}>
      <View
        className="absolute inset-0 bg-black/50"
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => isMeant(event) && onClose()}
      />
      <AboveKeyboard>
        <View
          pointerEvents="box-none"
          className={`flex-1 items-center ${wide ? 'justify-center pb-8' : 'justify-end'}`}
          style={{ paddingTop: top + 32 }}
        >
          <View
            className={`w-full max-w-xl shrink overflow-hidden bg-surface ${wide ? 'rounded-2xl' : 'rounded-t-2xl'} ${tall ? 'grow' : ''}`}
            style={{ paddingBottom: bottom }}
          >
            <View className="flex-row items-center border-b border-line py-1 pl-4 pr-1">
              <Heading size="lg" className="flex-1">
                {title}
              </Heading>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {tall ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
            )}
            {footer && <View className="gap-2 border-t border-line px-4 py-2">{footer}</View>}
          </View>
        </View>
      </AboveKeyboard>
    </Overlay>
  );
}
