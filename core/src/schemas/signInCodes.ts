import { text } from './fields';

export const CODE_MINUTES = 10;

/** Each e-mail also holds a code that is too long to guess, so that no limit need ever block it. */
export const LONG_CODE_LENGTH = 16;

export const withoutGaps = (typed: string) => typed.replace(/[\s‐-―-]/g, '').toUpperCase();

export const isLongCode = (typed: string) => withoutGaps(typed).length === LONG_CODE_LENGTH;

export const signInCodeSchema = text('The code', 40)
  .overwrite(withoutGaps)
  .refine((code) => /^\d{6}$/.test(code) || isLongCode(code), {
    error: ({ input }) =>
      String(input).length > LONG_CODE_LENGTH / 2
        ? `The long code has ${LONG_CODE_LENGTH} letters and digits.`
        : 'The code has six digits.',
  });
