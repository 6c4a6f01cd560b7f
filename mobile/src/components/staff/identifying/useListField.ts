import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

/** A list that changes as one value, which is how the working copy keeps and merges it. */
export function useListField<Item, Values extends FieldValues, Parsed>(
  control: Control<Values, unknown, Parsed>,
  name: FieldPath<Values>,
) {
  const { field, fieldState } = useController({ control, name });
  const items = (field.value ?? []) as Item[];
  const set: (next: Item[]) => void = field.onChange;
  const itemErrors = fieldState.error as Partial<Record<keyof Item, FieldError>>[] | undefined;
  return {
    items,
    set,
    error: fieldState.error?.message,
    errorAt: (index: number, part: keyof Item) => itemErrors?.[index]?.[part]?.message,
    add: (item: Item) => set([...items, item]),
    toggle: (item: Item) =>
      set(items.includes(item) ? items.filter((other) => other !== item) : [...items, item]),
    change: (index: number, parts: Partial<Item>) =>
      set(items.map((item, at) => (at === index ? { ...item, ...parts } : item))),
    remove: (index: number) => set(items.filter((_, at) => at !== index)),
  };
}
