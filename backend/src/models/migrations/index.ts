import { start } from './01-start';
import { sourcesApart } from './02-sourcesApart';
import { rememberWithdrawals } from './03-withdrawals';
import { longCodes } from './04-longCodes';
import { agreedLines } from './05-agreedLines';
import { reviewSections } from './06-reviewSections';
import { quotas } from './07-quotas';
import { placeNameLanguages } from './08-placeNameLanguages';
import { oneSheetADay } from './09-oneSheetADay';
import { playableCopies } from './10-playableCopies';
import { recordMonths } from './11-recordMonths';
import { evidence } from './12-evidence';
import { unlistedAnimals } from './13-unlistedAnimals';
import { pageMonths } from './14-pageMonths';
import { alerts } from './15-alerts';
import { results } from './16-results';
import { cards } from './17-cards';
import { protectionOnRead } from './18-protectionOnRead';
import type { Step } from './step';

/** A step's place here is its schema number. Add to the end, and never change a released one. */
export const STEPS: Step[] = [
  start,
  sourcesApart,
  rememberWithdrawals,
  longCodes,
  agreedLines,
  reviewSections,
  quotas,
  placeNameLanguages,
  oneSheetADay,
  playableCopies,
  recordMonths,
  evidence,
  unlistedAnimals,
  pageMonths,
  alerts,
  results,
  cards,
  protectionOnRead,
];
