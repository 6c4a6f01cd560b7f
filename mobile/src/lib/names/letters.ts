/** Letters of the phonetic alphabets that keyboards lack, then marks that join the letter before. */
export const LETTERS = {
  glottalStop: 'ʔ',
  reversedGlottalStop: 'ʕ',
  lWithTilde: 'ɫ',
  lWithStroke: 'ł',
  lWithDoubleBar: 'ⱡ',
  lambdaWithStroke: 'ƛ',
  cWithCaron: 'č',
  sWithCaron: 'š',
  cWithStroke: 'ȼ',
  xWithDot: 'x\u0323',
  raisedW: 'ʷ',
  schwa: 'ə',
  middleDot: '·',
  apostrophe: '\u02bc',
  apostropheAbove: '\u0313',
  acute: '\u0301',
  caron: '\u030c',
  dotBelow: '\u0323',
} as const;

export type LetterName = keyof typeof LETTERS;

const DOTTED_CIRCLE = '\u25cc';

/** A mark is shown on a dotted circle, which stands for its letter. */
export const faceOf = (letter: string) =>
  /^[\u0300-\u036f]/.test(letter) ? DOTTED_CIRCLE + letter : letter;
