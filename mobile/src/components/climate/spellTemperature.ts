import { toFahrenheit } from '@field-guide/core/rules/waterFit';
import { t } from 'i18next';

const toTenths = (degrees: number) => Math.round(degrees * 10) / 10;

export const spellFahrenheit = (celsius: number) =>
  t('climate.water.fahrenheit', { degrees: toTenths(toFahrenheit(celsius)) });

export const spellCelsius = (celsius: number) =>
  t('climate.water.celsius', { degrees: toTenths(celsius) });

export const spellTemperature = (celsius: number) =>
  `${spellFahrenheit(celsius)} (${spellCelsius(celsius)})`;
