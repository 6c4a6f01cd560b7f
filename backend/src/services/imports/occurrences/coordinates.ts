import { parseDecimal } from '../files/text';

const DEGREES_MINUTES_SECONDS =
  /^([NSEW-])?\s*([\d.,]+)[°º\s]*(?:(?<=[°º\s])([\d.,]+)['′’\s]*(?:(?<=['′’\s])([\d.,]+)["″”\s]*)?)?([NSEW])?$/i;

/** Plain digits, and the minus in front where a ledger's number format moves or brackets it. */
const plainNumber = (cell: string) =>
  cell
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
    .replace(/^\(([\d.,]+)\)$|^([\d.,]+)-$/, '-$1$2');

export function parseDegrees(written: string): number {
  const decimal = parseDecimal(written);
  if (!Number.isNaN(decimal)) return decimal;
  const cell = plainNumber(written);
  if (cell !== written) return parseDegrees(cell);
  const match = cell.length < 40 ? DEGREES_MINUTES_SECONDS.exec(cell) : null;
  if (!match) return NaN;
  const [, before = '', degrees = '', minutes = '0', seconds = '0', after = ''] = match;
  const size = parseDecimal(degrees) + fractionOf(minutes, seconds);
  return /[SW-]/i.test(before + after) ? -size : size;
}

function fractionOf(minutes: string, seconds: string): number {
  const sixtieths = (cell: string) => {
    const value = Math.abs(parseDecimal(cell.replace(/['′’"″”]/g, '') || '0'));
    return value <= 60 ? value / 60 : NaN;
  };
  return sixtieths(minutes) + sixtieths(seconds) / 60;
}

/** Degrees whose minutes and seconds may be in cells of their own. */
export function joinDegrees(cell: string, minutes: string, seconds: string): number {
  const degrees = parseDegrees(cell);
  if (!Number.isInteger(degrees) || !(minutes || seconds)) return degrees;
  const isNegative = degrees < 0 || Object.is(degrees, -0);
  return degrees + (isNegative ? -1 : 1) * fractionOf(minutes, seconds);
}

/** An easting or northing, which is large enough to have its thousands grouped. */
export function parseGridNumber(cell: string): number {
  const isGrouped = /^\d{1,3}([,\s]\d{3})+(\.\d+)?$/.test(cell);
  return parseDecimal(isGrouped ? cell.replace(/[,\s]/g, '') : cell);
}

const UNITS: [name: RegExp, metres: number][] = [
  [/^(m|meters?|metres?)$/i, 1],
  [/^(km|kilometers?|kilometres?)$/i, 1000],
  [/^(ft|feet|foot|')$/i, 0.3048],
  [/^(yds?|yards?)$/i, 0.9144],
  [/^(mi|miles?)$/i, 1609.344],
];

export const metresIn = (unit: string) => UNITS.find(([name]) => name.test(unit))?.[1];

/** "30", "±10 km" or "100-500 ft" in metres, taking the far end of a range. NaN for other text. */
export function parseDistance(cell: string, unitM: number, hasDecimalCommas: boolean): number {
  // Here a comma or space before three digits groups thousands: nobody measures to a millimetre.
  // So does a point, in a row whose coordinates have decimal commas.
  const grouping = hasDecimalCommas ? /[.\s](?=\d{3}\b)/g : /[,\s](?=\d{3}\b)/g;
  const unit = /[a-z']+(?=\.?$)/i.exec(cell.slice(-12))?.[0];
  const scale = unit ? (metresIn(unit) ?? NaN) : unitM;
  const amount = (unit ? cell.slice(0, cell.lastIndexOf(unit)) : cell)
    .replace(/^(\+\/-|[±~<≤]=?|[\d.,]+\s*(-|–|to))/, '')
    .trim();
  return Math.abs(parseDecimal(scale > 1 ? amount : amount.replace(grouping, ''))) * scale;
}
