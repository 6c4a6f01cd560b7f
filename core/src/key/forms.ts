import type { MediaAsset, Species } from '../schemas/content';
import { sizeOfLength, trackLengthOf, type Clue } from './questions';
import { questionOf, traitsOfForm, type Trait } from './traits';

export type KeySpecies = Pick<
  Species,
  'id' | 'group' | 'traits' | 'lengthCm' | 'months' | 'abundance'
>;
export type KeyPicture = Pick<
  MediaAsset,
  'speciesId' | 'kind' | 'position' | 'form' | 'traits' | 'trackSizeMm' | 'trackPart'
>;

/** One look of a species, such as its hen, its tadpole or its hind print. */
export interface Form<Item = KeySpecies, Picture = KeyPicture> {
  species: Item;
  /** Its `form` is the form's name. */
  picture: Picture | undefined;
  /** True of the form that the species' own traits describe, and of a print. */
  isUsual: boolean;
  clues: Clue[];
}

function picturesBySpecies<Picture extends KeyPicture>(
  media: readonly Picture[],
  kind: KeyPicture['kind'],
) {
  const found = new Map<string | null, Picture[]>();
  const pictures = media.filter((each) => each.kind === kind);
  for (const picture of pictures.sort((a, b) => a.position - b.position)) {
    found.set(picture.speciesId, [...(found.get(picture.speciesId) ?? []), picture]);
  }
  return found;
}

function traitsWithSize({ traits, lengthCm }: KeySpecies): Trait[] {
  const hasSize = traits.some((trait) => questionOf(trait) === 'size');
  return hasSize || lengthCm === null ? traits : [...traits, sizeOfLength(lengthCm)];
}

/** Each species as it usually looks, and each of its photos that has traits of its own. */
export function animalForms<Item extends KeySpecies, Picture extends KeyPicture>(
  all: readonly Item[],
  media: readonly Picture[],
): Form<Item, Picture>[] {
  const photosOf = picturesBySpecies(media, 'photo');
  return all.flatMap((species) => {
    const photos = photosOf.get(species.id) ?? [];
    const group: Clue = `group:${species.group}`;
    const traits = traitsWithSize(species);
    const usualPicture = photos.find((photo) => photo.traits.length === 0) ?? photos[0];
    const others = photos
      .filter((photo) => photo.traits.length > 0)
      .map((picture) => ({
        species,
        picture,
        isUsual: false,
        clues: [group, ...traitsOfForm(traits, picture.traits)],
      }));
    return [
      { species, picture: usualPicture, isUsual: true, clues: [group, ...traits] },
      ...others,
    ];
  });
}

/** Each picture of a print. A trail stands in only for a species that has no single print. */
export function trackForms<Item extends KeySpecies, Picture extends KeyPicture>(
  all: readonly Item[],
  media: readonly Picture[],
): Form<Item, Picture>[] {
  const tracksOf = picturesBySpecies(media, 'track');
  return all.flatMap((species) => {
    const tracks = tracksOf.get(species.id) ?? [];
    const prints = tracks.filter((track) => track.trackPart !== 'trail');
    return (prints.length > 0 ? prints : tracks).map((picture) => {
      const { traits, trackSizeMm, trackPart } = picture;
      const isMeasured = trackSizeMm !== null && trackPart !== 'trail';
      const clues = isMeasured ? [...traits, trackLengthOf(trackSizeMm)] : traits;
      return { species, picture, isUsual: true, clues };
    });
  });
}

/** Gentler than the true odds, since children look up the animals that they seldom see. */
const BY_ABUNDANCE = { common: 1, uncommon: 0.7, rare: 0.5 };
const BY_SEASON = { here: 1, unknown: 0.8, nearly: 0.4, away: 0.12 };
const OTHER_FORM = 0.8;

function seasonOf(months: number[], month: number | undefined): keyof typeof BY_SEASON {
  if (month === undefined || months.length === 0) return 'unknown';
  if (months.includes(month)) return 'here';
  const [before, after] = [((month + 10) % 12) + 1, (month % 12) + 1];
  return months.includes(before) || months.includes(after) ? 'nearly' : 'away';
}

/** How likely a child is to meet this form, beside a common animal in its season. */
export function chanceOfMeeting({ species, isUsual }: Form, month?: number): number {
  const abundance = BY_ABUNDANCE[species.abundance ?? 'uncommon'];
  return abundance * BY_SEASON[seasonOf(species.months, month)] * (isUsual ? 1 : OTHER_FORM);
}

/** Keeps the first form of each species. */
export function bestOfEachSpecies<Ranked extends Form>(ranked: Ranked[]): Ranked[] {
  const seen = new Set<KeySpecies>();
  return ranked.filter(({ species }) => !seen.has(species) && seen.add(species));
}

/** Each form's part of its species, so that more pictures do not make an animal likelier. */
export function sharesOfSpecies(forms: Form[]): number[] {
  const counts = new Map<KeySpecies, number>();
  for (const { species } of forms) counts.set(species, (counts.get(species) ?? 0) + 1);
  return forms.map(({ species }) => 1 / counts.get(species)!);
}
