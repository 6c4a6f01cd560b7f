import { expect, test } from 'vitest';

import { speciesFields, waterLimitOf } from '../src';
import {
  animalsByFit,
  toCelsius,
  toFahrenheit,
  waterComparisons,
  waterFit,
} from '../src/rules/waterFit';

const fish = (commonName: string, waterLimitC: number, more = {}) =>
  speciesFields.parse({
    group: 'fish',
    commonName,
    scientificName: commonName,
    conservationStatus: 'NE',
    climateSensitivity: 'high',
    waterLimitC,
    waterLimitMeasure: 'lethalLab',
    waterLimitSource: 'A study',
    ...more,
  });

test.each([{ waterLimitMeasure: undefined }, { waterLimitSource: ' ' }])(
  'a figure is kept but not shown with %o',
  (lacking) => {
    const species = fish('Bull', 20.9, lacking);
    expect(species.waterLimitC).toBe(20.9);
    expect(waterLimitOf(species)).toBeNull();
    expect(waterComparisons([species])).toEqual([]);
  },
);

test('a figure in °F, an unknown cause and a repeated cause are refused', () => {
  expect(() => fish('Bull', 69.6)).toThrow('Water limit in °C must be a number from 0 to 45');
  expect(() => fish('Bull', 20, { climateCauses: ['wind'] })).toThrow('must be one of');
  expect(() => fish('Bull', 20, { climateCauses: ['fire', 'fire'] })).toThrow('cause once');
});

test('water is judged only among figures of one measure', () => {
  const [lethal, critical] = waterComparisons([
    fish('Rainbow', 24.3),
    fish('Sculpin', 30, { waterLimitMeasure: 'criticalLab' }),
    fish('Bull', 20.9),
    fish('Cutthroat', 19.6),
  ]);
  expect(animalsByFit(lethal!, 20)).toMatchObject({
    over: [{ commonName: 'Cutthroat' }],
    near: [{ commonName: 'Bull' }],
    under: [{ commonName: 'Rainbow' }],
  });
  expect(critical!.animals.map(({ species }) => species.commonName)).toEqual(['Sculpin']);
});

test('water at the limit is too warm, in either unit', () => {
  expect(toFahrenheit(20)).toBe(68);
  for (let tenths = 0; tenths <= 450; tenths++) {
    const limit = tenths / 10;
    const water = toCelsius(toFahrenheit(limit));
    const fits = [0, 0.1, 2, 2.1].map((cooler) => waterFit(water - cooler, limit));
    expect(fits).toEqual(['over', 'near', 'near', 'under']);
  }
});
