import type { TaughtClass } from '@field-guide/core/schemas/taughtClasses';
import type { TFunction } from 'i18next';

export function classSize(t: TFunction, { students, trips }: TaughtClass): string {
  return t('accounts.classes.size', {
    students: t('accounts.classes.students', { count: students }),
    trips: t('accounts.classes.trips', { count: trips }),
  });
}

/** Adds to a question what it would do to a teacher's classes, and names each. */
export function withClasses(
  t: TFunction,
  message: string,
  classes: TaughtClass[],
  fate: 'deleted' | 'deletedWithMine' | 'leftAlone',
): string {
  if (classes.length === 0) return message;
  const names = classes
    .map((each) => t('accounts.classes.line', { name: each.name, size: classSize(t, each) }))
    .join('\n');
  return `${message}\n\n${t(`accounts.classes.${fate}`, { names })}`;
}
