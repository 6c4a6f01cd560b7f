const IRREGULAR = new Map([
  ['geese', 'goose'],
  ['mice', 'mouse'],
  ['wolves', 'wolf'],
  ['calves', 'calf'],
  ['babies', 'baby'],
  ['grizzlies', 'grizzly'],
  ['bunnies', 'bunny'],
  ['larvae', 'larva'],
]);

/** An English word as one of it is called. Any other word comes back as it is. */
export function singular(word: string): string {
  const irregular = IRREGULAR.get(word);
  if (irregular) return irregular;
  if (word.length < 4 || !word.endsWith('s') || /(ss|us)$/.test(word)) return word;
  return word.slice(0, /(ch|sh|ss|x)es$/.test(word) ? -2 : -1);
}
