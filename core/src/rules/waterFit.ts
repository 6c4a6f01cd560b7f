import {
  WATER_LIMIT_MEASURES,
  waterLimitOf,
  type WaterLimit,
  type WaterLimitFields,
  type WaterLimitMeasure,
} from './climate';

export const WATER_FITS = ['over', 'near', 'under'] as const;
export type WaterFit = (typeof WATER_FITS)[number];

/** The margin that water quality criteria customarily leave under a lethal temperature. */
export const NEAR_LIMIT_C = 2;

export const toFahrenheit = (celsius: number) => (celsius * 9) / 5 + 32;
export const toCelsius = (fahrenheit: number) => ((fahrenheit - 32) * 5) / 9;

export function waterFit(waterC: number, limitC: number): WaterFit {
  // Rounded, so that a conversion from °F cannot put the limit itself on the cool side.
  const spare = Math.round((limitC - waterC) * 100) / 100;
  if (spare <= 0) return 'over';
  return spare <= NEAR_LIMIT_C ? 'near' : 'under';
}

export interface WaterComparison<Animal> {
  measure: WaterLimitMeasure;
  /** The lowest limit first. */
  animals: { species: Animal; limit: WaterLimit }[];
}

/** The animals that have a figure to show, apart by measure. The largest set is first. */
export function waterComparisons<Animal extends WaterLimitFields>(
  all: readonly Animal[],
): WaterComparison<Animal>[] {
  const known = all
    .flatMap((species) => {
      const limit = waterLimitOf(species);
      return limit ? [{ species, limit }] : [];
    })
    .sort((a, b) => a.limit.celsius - b.limit.celsius);
  return WATER_LIMIT_MEASURES.map((measure) => ({
    measure,
    animals: known.filter(({ limit }) => limit.measure === measure),
  }))
    .filter(({ animals }) => animals.length > 0)
    .sort((a, b) => b.animals.length - a.animals.length);
}

/** Which of the animals this water would suit, by its warmth alone. */
export function animalsByFit<Animal>(
  { animals }: WaterComparison<Animal>,
  waterC: number,
): Record<WaterFit, Animal[]> {
  const byFit: Record<WaterFit, Animal[]> = { over: [], near: [], under: [] };
  for (const { species, limit } of animals) byFit[waterFit(waterC, limit.celsius)].push(species);
  return byFit;
}
