import { toCelsius, toFahrenheit } from '@field-guide/core/rules/waterFit';

/** The thermometer's ends, in °F. */
export interface Scale {
  min: number;
  max: number;
}

/** From a cold stream to a warm one, and further if a limit lies near an end or past it. */
export function scaleFor(limitsC: number[]): Scale {
  const limits = limitsC.map(toFahrenheit);
  return {
    min: Math.min(40, Math.floor((Math.min(...limits) - 5) / 10) * 10),
    max: Math.max(80, Math.ceil((Math.max(...limits) + 2) / 10) * 10),
  };
}

export const withinScale = ({ min, max }: Scale, fahrenheit: number) =>
  Math.min(max, Math.max(min, fahrenheit));

export const placeOn = ({ min, max }: Scale, fahrenheit: number) =>
  `${((fahrenheit - min) / (max - min)) * 100}%` as const;

function multiplesBetween(step: number, from: number, to: number): number[] {
  const first = Math.ceil(from / step);
  const length = Math.floor(to / step) - first + 1;
  return Array.from({ length }, (_, index) => (first + index) * step);
}

export interface Tick {
  degrees: number;
  fahrenheit: number;
}

export const fahrenheitTicks = ({ min, max }: Scale): Tick[] =>
  multiplesBetween(10, min, max).map((degrees) => ({ degrees, fahrenheit: degrees }));

export const celsiusTicks = ({ min, max }: Scale): Tick[] =>
  multiplesBetween(5, toCelsius(min), toCelsius(max)).map((degrees) => ({
    degrees,
    fahrenheit: toFahrenheit(degrees),
  }));
