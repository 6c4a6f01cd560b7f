import { questionOf, type Mark, type Trait } from '@field-guide/core';
import { t } from 'i18next';

export function traitLabel(trait: Trait): string {
  return t(`key.answers.${trait.replace(':', '.')}`, { defaultValue: trait });
}

export function traitWithTopic(trait: Trait): string {
  const topic = t(`key.topics.${questionOf(trait)}`);
  return t('staff.identifying.traits.question', { topic, answers: traitLabel(trait) });
}

export const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

export const monthLabel = (month: number) =>
  new Date(2000, month - 1, 15).toLocaleDateString('en', { month: 'short' });

export function markWithPlace({ label, x, y }: Mark): string {
  return t('staff.identifying.marks.place', {
    label,
    x: Math.round(x * 100),
    y: Math.round(y * 100),
  });
}
