/** The only words of an error's message that reach the log. None of them can name a person or place. */
const TECHNICAL_WORDS = new Set(
  `abort aborted access activity allowed already argument array assign audio available backing
  bad been big blob boolean buffer busy call called camera canceled cancelled cannot cast
  certificate character closed closing column connect connection constructor context convert
  copy corrupt could create cursorwindow database decode defined delete denied depth destination
  directory disabled disk does eacces eexist eio element empty encode encoding end enoent enospc
  enough eperm erofs error exceeded exception exist exists expected failed fetch file find folder
  format found full function has hook hooks image input insecure internal invalid is iterable
  json key left length load location locked lost malformed manifest maximum memory method missing
  module move native network no not null number object of only open operation out parse
  permission permitted prop properties property provider quota range read reading registered
  rejected released render rendered request row save security services shared size space sqlite
  ssl stack state storage store string such support supported syntax task timed timeout token
  too transaction type unable unavailable undefined unexpected unknown unsupported update uri url
  valid value version view volume worker worklet write`.split(/\s+/),
);

const MOST_WORDS = 24;
const LEFT_OUT = '…';

/** A message may quote anything that was typed or fetched, so every other word is left out. */
export function technicalWordsOf(message: string): string {
  const words = message
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)
    .map((word) => (TECHNICAL_WORDS.has(word) ? word : LEFT_OUT));
  return words
    .filter((word, index) => word !== LEFT_OUT || words[index - 1] !== LEFT_OUT)
    .slice(0, MOST_WORDS)
    .join(' ');
}
