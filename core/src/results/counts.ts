import type { Box } from '../geometry/types';
import type { Species } from '../schemas/content';
import type { SpeciesCount } from '../schemas/records';

/** A species of the guide, an animal that a reviewer named, or with neither, Unknown. */
export interface TaxonMonth {
  speciesId: string | null;
  taxonName: string | null;
  /** `YYYY-MM` */
  month: string;
  reports: number;
}

/** A square of the finest grid. */
export interface SquareCount {
  west: number;
  south: number;
  sensitive: boolean;
  reports: number;
}

export interface WaterReadings {
  areaId: string | null;
  readings: number;
  sumC: number;
  lowestC: number;
  highestC: number;
}

/** One class's day out. */
export interface TripDay {
  date: string;
  className: string;
  areaId: string | null;
  reports: number;
  sheets: Pick<SpeciesCount, 'tallies'>[];
}

/** All that Results is worked out from. */
export interface ResultCounts {
  taxonMonths: TaxonMonth[];
  squares: SquareCount[];
  water: WaterReadings[];
  tripDates: string[];
  latestTrips: TripDay[];
  waiting: number;
  species: Map<string, Pick<Species, 'commonName' | 'climateSensitivity'>>;
  /** Those that the reader may know of. */
  areaNames: Map<string, string>;
  /** Whether sensitive reports are counted in large squares. */
  blursSensitive: boolean;
  serviceBox: Box;
}
