/** "Common Name", "common_name" and "commonName" all give the same key. */
export function keyOf(words: string): string {
  return words
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
