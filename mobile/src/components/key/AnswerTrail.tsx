import type { KeyQuestion } from '@field-guide/core/key/key';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton } from '~/components/ui/IconButton';
import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';

import { askedIn, chosenIn, type Progress } from './progress';
import { TraitPicture } from './TraitPicture';
import { spellChoices } from './words';

interface Props {
  progress: Progress;
  open: KeyQuestion | undefined;
  onOpen: (question: KeyQuestion) => void;
  onStartOver: () => void;
}

/** The answers so far. A tap on one asks its question again. */
export function AnswerTrail({ progress, open, onOpen, onStartOver }: Props) {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const asked = askedIn(progress);
  if (asked.length === 0) return null;

  function renderAnswer(question: KeyQuestion) {
    const chosen = chosenIn(progress, question) ?? [];
    const topic = t(`key.topics.${question}`);
    const answer = spellChoices(chosen) || t('key.notSure');
    return (
      <Pressable
        key={question}
        role="button"
        aria-label={t('key.change', { topic, answer })}
        onPress={() => onOpen(question)}
        className="min-h-11 justify-center active:opacity-70"
      >
        <View
          className={`flex-row items-center gap-1.5 rounded-xl border py-0.5 pl-0.5 pr-2.5 ${question === open ? 'border-accent-ink bg-accent-soft' : 'border-line bg-surface'}`}
        >
          <TraitPicture trait={chosen[0] ?? 'notSure'} size={28} />
          <Text size="xs" color={chosen.length > 0 ? 'ink' : 'muted'} className="font-medium">
            {chosen.length > 0 ? answer : topic}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <View className="flex-row items-center border-b border-line bg-page pr-1">
      <ScrollView
        ref={scroller}
        horizontal
        role="group"
        aria-label={t('key.yourAnswers')}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
        contentContainerClassName="gap-1.5 pl-3 pr-1"
      >
        {asked.map(renderAnswer)}
      </ScrollView>
      <IconButton icon="refresh" label={t('key.startOver')} onPress={onStartOver} />
    </View>
  );
}
