import { LIMITS } from '@field-guide/core';
import { toCelsius, toFahrenheit } from '@field-guide/core/rules/waterFit';
import { t } from 'i18next';

import { spellCelsius, spellFahrenheit } from '~/components/climate/spellTemperature';

export const WATER_UNITS = ['fahrenheit', 'celsius'] as const;

/** The thermometer's reading, as it was typed. */
export interface WaterReading {
  degrees: string;
  unit: (typeof WATER_UNITS)[number];
}

const DECIMAL = /^-?(\d+\.?\d*|\.\d+)$/;

export const waterReadingOf = (celsius: number | null): WaterReading => ({
  degrees: celsius === null ? '' : String(Number(toFahrenheit(celsius).toFixed(1))),
  unit: 'fahrenheit',
});

/** Null while it is empty, and NaN if it is no number. */
export function celsiusOf({ degrees, unit }: WaterReading): number | null {
  // Some keypads have a comma for the point.
  const typed = degrees.trim().replace(',', '.');
  if (!typed) return null;
  if (!DECIMAL.test(typed)) return NaN;
  return Number((unit === 'celsius' ? Number(typed) : toCelsius(Number(typed))).toFixed(2));
}

export function waterProblem(reading: WaterReading | null): string | undefined {
  const celsius = reading && celsiusOf(reading);
  const { waterMinC, waterMaxC } = LIMITS;
  if (celsius === null || (celsius >= waterMinC && celsius <= waterMaxC)) return undefined;
  const spell = reading?.unit === 'celsius' ? spellCelsius : spellFahrenheit;
  return t('report.water.problem', { least: spell(waterMinC), most: spell(waterMaxC) });
}
