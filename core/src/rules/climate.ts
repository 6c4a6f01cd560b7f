export const CLIMATE_CAUSES = [
  'warmWater',
  'lowFlow',
  'lessSnow',
  'floods',
  'dryingPonds',
  'fire',
  'diseaseInvaders',
] as const;
export const CLIMATE_OUTLOOKS = ['lose', 'gain', 'mixed'] as const;
/** For one fish these lie up to 10 °C apart, so figures are compared only within a measure. */
export const WATER_LIMIT_MEASURES = [
  'lethalLab',
  'criticalLab',
  'growthLab',
  'fieldLimit',
] as const;

export type ClimateCause = (typeof CLIMATE_CAUSES)[number];
export type ClimateOutlook = (typeof CLIMATE_OUTLOOKS)[number];
export type WaterLimitMeasure = (typeof WATER_LIMIT_MEASURES)[number];

export interface WaterLimitFields {
  waterLimitC?: number | null;
  waterLimitMeasure?: WaterLimitMeasure | null;
  waterLimitSource?: string;
}

export interface WaterLimit {
  celsius: number;
  measure: WaterLimitMeasure;
  source: string;
}

/** The figure that may be shown: none, until it has both its measure and its source. */
export function waterLimitOf(species: WaterLimitFields): WaterLimit | null {
  const { waterLimitC: celsius, waterLimitMeasure: measure } = species;
  const source = species.waterLimitSource?.trim();
  return typeof celsius === 'number' && measure && source ? { celsius, measure, source } : null;
}
