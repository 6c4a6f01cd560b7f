import {
  questionOf,
  traitsOfQuestion,
  unsuitedTraits,
  type QuestionName,
  type Trait,
} from '@field-guide/core';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Bound } from '~/components/forms/bound';
import { Field, type FieldProps } from '~/components/forms/Field';
import { TraitPicture } from '~/components/key/TraitPicture';
import { spellByQuestion, spellChoice, spellChoices } from '~/components/key/words';
import { Icon } from '~/components/ui/Icon';
import { Notice } from '~/components/ui/Notice';
import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';
import { pressOnSpace } from '~/lib/spaceKey';

import { useListField } from './useListField';

/** `rank` counts from 1, and is 0 for an answer that is not chosen. */
function Answer({ trait, rank, onPress }: { trait: Trait; rank: number; onPress: () => void }) {
  const isChosen = rank > 0;
  return (
    <Pressable
      role="checkbox"
      aria-label={spellChoice(trait)}
      aria-checked={isChosen}
      onPress={onPress}
      {...pressOnSpace(onPress)}
      className={`min-w-[76px] max-w-32 grow-0 basis-[23%] items-center gap-1 rounded-xl border-2 p-1 active:bg-pressed ${isChosen ? 'border-accent bg-accent-soft' : 'border-transparent'}`}
    >
      <TraitPicture trait={trait} size={56} />
      <Text size="xs" className="text-center font-medium">
        {spellChoice(trait)}
      </Text>
      {isChosen && (
        <View className="absolute right-0.5 top-0.5 min-w-5 items-center rounded-full bg-accent px-1 py-0.5">
          <Text size="xs" color="on-fill" className="font-semibold">
            {rank}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

interface QuestionProps {
  question: QuestionName;
  chosen: Trait[];
  onToggle: (trait: Trait) => void;
}

function QuestionRow({ question, chosen, onToggle }: QuestionProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const topic = t(`key.topics.${question}`);
  const answers = spellChoices(chosen) || t('staff.identifying.notSet');
  return (
    <View className="border-b border-line">
      <Pressable
        role="button"
        aria-label={t('key.answered', { topic, answer: answers })}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-12 flex-row items-center gap-3 py-2 active:bg-pressed"
      >
        <Text className="font-medium">{topic}</Text>
        <Text
          size="sm"
          color={chosen.length > 0 ? 'accent-ink' : 'muted'}
          className="flex-1 text-right"
        >
          {answers}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Pressable>
      {open && (
        <View role="group" aria-label={topic} className="flex-row flex-wrap gap-1 pb-3">
          {traitsOfQuestion(question).map((trait) => (
            <Answer
              key={trait}
              trait={trait}
              rank={chosen.indexOf(trait) + 1}
              onPress={() => onToggle(trait)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** Answers to other questions stay until they are removed, so a slip on the group loses none. */
export function FormTraits<Values extends FieldValues, Parsed>(
  props: Bound<Values, Parsed, FieldProps & { questions: QuestionName[] }>,
) {
  const { control, name, questions, label, hint } = props;
  const { t } = useTranslation();
  const { items, set, toggle, error } = useListField<Trait, Values, Parsed>(control, name);
  const unsuited = unsuitedTraits(items, questions);
  const warning = unsuited.length > 0 && (
    <Notice
      tone="warn"
      message={t('staff.identifying.traits.unsuited', {
        list: spellByQuestion(unsuited).join('; '),
      })}
      action={{
        label: t('staff.identifying.traits.removeUnsuited'),
        onPress: () => set(items.filter((trait) => !unsuited.includes(trait))),
      }}
    />
  );
  if (questions.length === 0) return warning;
  return (
    <Field label={label} error={error}>
      {hint ? (
        <Text size="xs" color="muted">
          {hint}
        </Text>
      ) : null}
      {warning}
      <View className="border-t border-line">
        {questions.map((question) => (
          <QuestionRow
            key={question}
            question={question}
            chosen={items.filter((trait) => questionOf(trait) === question)}
            onToggle={toggle}
          />
        ))}
      </View>
    </Field>
  );
}
