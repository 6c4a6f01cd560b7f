import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useQuestionStore } from '~/stores/questions';

import { Button } from './Button';
import { ModalLayer } from './ModalLayer';
import { Heading, Text } from './Text';

export function QuestionDialog() {
  const { t } = useTranslation();
  const question = useQuestionStore((state) => state.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  return (
    <ModalLayer key={title} label={title} onClose={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-black/50 p-6">
        <ScrollView
          className="w-full max-w-sm grow-0 rounded-2xl bg-surface"
          contentContainerClassName="gap-2 p-5"
        >
          <Heading size="lg">{title}</Heading>
          {message ? <Text color="body">{message}</Text> : null}
          <View className="mt-3 flex-row flex-wrap justify-end gap-2">
            <Button
              variant="plain"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => answer(false)}
            />
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </View>
        </ScrollView>
      </View>
    </ModalLayer>
  );
}
