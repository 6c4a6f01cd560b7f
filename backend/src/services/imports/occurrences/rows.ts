import { boxContains, METRES_PER_DEGREE, type Box, type Point } from '@field-guide/core';
import type { SkipReason } from '@field-guide/core/imports';
import { UTM_ZONES } from '@field-guide/core/occurrenceChoices';

import type { RecordDate } from '../../sources/occurrences';
import { parseDecimal, parseFlag, refuseUnclearText } from '../files/text';
import { namesNad27, toWgs84 } from '../projections';
import type { Column } from './columns';
import { joinDegrees, parseDistance, parseGridNumber } from './coordinates';
import { readDate } from './dates';
import { identityOf, type Identity } from './identity';
import type { Layout } from './layout';

/** iNaturalist moves an obscured point anywhere in a 0.2° square. */
const OBSCURED_M = 27_000;
/** How far around the service box a local table may reach. */
const REGION_DEGREES = 15;

const isBlank = (cell: string) => cell === '' || /^(NA|N\/A|null|NaN|unknown|-)$/i.test(cell);

/** Databases write 0, 0 for "unknown". */
const isOnEarth = ({ lat, lng }: Point) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);

/** One row of an occurrence table, read only as far as it is asked about. */
export class OccurrenceRow {
  private degrees?: Point;

  constructor(
    private readonly cells: string[],
    private readonly layout: Layout,
  ) {}

  private cellAt = (index = -1) => this.cells[index]?.trim() ?? '';

  private filled(column: Column): number | undefined {
    for (const index of this.layout.columns[column]) if (!isBlank(this.cellAt(index))) return index;
  }

  private text(column: Column): string {
    const index = this.filled(column);
    return index === undefined ? '' : this.cellAt(index);
  }

  private texts(column: Column): string[] {
    return this.layout.columns[column].map(this.cellAt).filter((cell) => !isBlank(cell));
  }

  /** The names to try, in order. A common name is trusted only where there is no other. */
  names(): string[] {
    const scientific = this.texts('scientificName');
    if (scientific.length > 0) return scientific;
    refuseUnclearText(this.text('commonName'));
    return [this.text('commonName')];
  }

  /** Why this is no sign of a wild animal living there. */
  exclusion(): SkipReason | null {
    if (/^absent$/i.test(this.text('status')) || this.text('count') === '0') return 'absent';
    const basis = this.text('basis');
    if (/fossil/i.test(basis)) return 'fossil';
    const isKept = parseFlag(this.text('captive')) || /captive/i.test(this.text('establishment'));
    const isEscaped = /^x$/i.test(this.text('exotic'));
    if (/living/i.test(basis) || isKept || isEscaped) return 'captive';
    const isRefused = parseFlag(this.text('approved')) === false;
    return isRefused || /^casual$/i.test(this.text('quality')) ? 'unconfirmed' : null;
  }

  private writtenDegrees(): Point {
    return (this.degrees ??= this.readDegrees());
  }

  private readDegrees(): Point {
    const lat = joinDegrees(this.text('lat'), this.text('latMinutes'), this.text('latSeconds'));
    const lng = joinDegrees(this.text('lng'), this.text('lngMinutes'), this.text('lngSeconds'));
    return { lat, lng: this.layout.west && !this.saysEast() ? -Math.abs(lng) : lng };
  }

  private saysEast = () => /^[E+]|E$/i.test(this.text('lng'));

  private projected(): Point | null {
    const { projection } = this.layout;
    // GBIF has already moved its points to WGS 84.
    const isNad27 = namesNad27(this.text('datum')) && !this.text('gbifId');
    const datum = this.layout.datum ?? (isNad27 ? 'nad27' : 'wgs84');
    if (projection === 'degrees') {
      const point = this.writtenDegrees();
      if (datum === 'wgs84' || !isOnEarth(point)) return point;
      return toWgs84({ projection, datum }, point.lng, point.lat);
    }
    const [x, y] = [parseGridNumber(this.text('lng')), parseGridNumber(this.text('lat'))];
    // Smaller numbers are degrees, or a database's "unknown".
    if (!(Number.isFinite(x + y) && x > 180 && y > 90)) return null;
    if (projection !== 'utm') return toWgs84({ projection, datum }, x, y);
    const zone = this.layout.zone ?? parseInt(this.text('zone'));
    const isInZone = zone >= 1 && zone <= UTM_ZONES && x < 1_500_000 && y < 10_000_000;
    return isInZone ? toWgs84({ projection, datum, zone }, x, y) : null;
  }

  point(): Point | 'noCoordinates' | 'badCoordinates' {
    if (!this.text('lat') && !this.text('lng')) return 'noCoordinates';
    refuseUnclearText(this.text('lat'));
    refuseUnclearText(this.text('lng'));
    const point = this.projected();
    return point && isOnEarth(point) ? point : 'badCoordinates';
  }

  /** Whether a typed point lies across the world, just where a minus sign would bring it home. */
  lacksMinus({ lat, lng }: Point, [west, south, east, north]: Box): boolean {
    if (lng <= 0 || east > 0 || this.layout.projection !== 'degrees') return false;
    const isDownloaded = this.text('gbifId') || /^URN:|inaturalist/i.test(this.source());
    if (isDownloaded || this.layout.west === false || this.saysEast()) return false;
    const margin = REGION_DEGREES;
    const region: Box = [west - margin, south - margin, east + margin, north + margin];
    return boxContains(region, { lat, lng: -lng });
  }

  private source = () => this.text('recordId') || this.text('url');

  private roundingDegrees(): number {
    if (this.layout.projection !== 'degrees') return 0;
    const { lat, lng } = this.writtenDegrees();
    const isWhole = Number.isInteger(lat) && Number.isInteger(lng);
    return isWhole ? 1 : Math.min(1, parseDecimal(this.text('precision')) || 0);
  }

  /** The widest doubt that anything in the row casts on its point. NaN if that cannot be read. */
  uncertaintyM(): number {
    const index = this.filled('uncertainty');
    const hasDecimalCommas = /,\d*$/.test(this.text('lat'));
    const stated =
      index === undefined
        ? 0
        : parseDistance(this.cellAt(index), this.layout.unitsM[index] ?? 1, hasDecimalCommas);
    const isObscured =
      parseFlag(this.text('obscured')) ||
      this.texts('geoprivacy').some((privacy) => /obscured|private/i.test(privacy));
    return Math.max(
      stated,
      isObscured ? OBSCURED_M : 0,
      // The animal may have been anywhere along an eBird checklist's route.
      (parseDecimal(this.text('travelledKm')) || 0) * 1000,
      this.roundingDegrees() * METRES_PER_DEGREE,
    );
  }

  /** Whether its id has the form that a field guide's export gives a sighting. */
  mayBeExported = () => /^(field-guide|urn:uuid):/.test(this.text('recordId'));

  date(): RecordDate {
    return readDate({
      date: this.text('date'),
      month: this.text('month'),
      year: this.text('year'),
    });
  }

  identity(point: Point): Identity {
    return identityOf({
      recordId: this.text('recordId'),
      url: this.text('url'),
      gbifId: this.text('gbifId'),
      sharedChecklist: this.text('sharedChecklist'),
      date: this.text('date'),
      point,
      writtenPoint: this.layout.projection === 'degrees' ? this.writtenDegrees() : point,
    });
  }
}
