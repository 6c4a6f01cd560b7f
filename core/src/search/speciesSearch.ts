import { animalForms, type Form, type KeyPicture, type KeySpecies } from '../key/forms';
import type { GuideMedia } from '../schemas/guide';
import { formsDescribed } from './descriptionSearch';
import { foldedSpellings } from './fold';
import { createNameSearch, type Named, type NameMatch } from './nameSearch';
import { readDescription, type Description } from './terms';

export type { NameKind } from './nameSearch';
export type Searchable = Named & KeySpecies;

export interface Match<Item, Picture = GuideMedia> extends Omit<NameMatch<Item>, 'how'> {
  how: 'name' | 'nearSpelling' | 'description';
  /** Set when a description fits a form other than the usual one, such as the hen. */
  picture?: Picture;
}

const MOST_WORDS = 16;
/** A shorter word is still being typed. */
const SHORTEST_WORD = 3;

/**
 * Gives a function that finds species by a name or a description, the best matches first. Near
 * spellings are given only when no name matches. `month` runs from 1 to 12.
 */
export function createSpeciesSearch<
  Item extends Searchable,
  Picture extends KeyPicture = GuideMedia,
>(all: Item[], media: readonly Picture[] = []) {
  type Found = Match<Item, Picture>;
  const names = createNameSearch(all);
  let forms: Form<Item, Picture>[] | undefined;

  function described(
    { terms }: Description,
    wanted: { named?: Set<Item>; exactly: boolean; month: number | undefined },
  ): Found[] {
    forms ??= animalForms(all, media);
    return formsDescribed(forms, { terms, ...wanted }).map(({ species, picture, isUsual }) => ({
      species,
      how: 'description',
      kind: 'commonName',
      name: species.commonName,
      ...(!isUsual && { picture }),
    }));
  }

  function afterNames(byName: Found[], description: Description, month: number | undefined) {
    const fitting = described(description, { exactly: true, month });
    const found = new Set(byName.map((match) => match.species));
    const others = fitting.filter((match) => !found.has(match.species));
    const isOnlyAKind = description.terms.every((term) => term.is === 'kind');
    if (!isOnlyAKind || description.terms.length > 1) return [...byName, ...others];
    // Whoever types "fish" wants the fish before the Fish Hawk.
    const groups = new Set(fitting.map((match) => match.species.group));
    const isKin = (match: Found) => groups.has(match.species.group);
    return [...byName.filter(isKin), ...others, ...byName.filter((match) => !isKin(match))];
  }

  function withoutNames(typed: string[], description: Description, month: number | undefined) {
    const words = description.otherWords.filter((word) => word.length >= SHORTEST_WORD);
    const byName = words.length > 0 ? names.exactly(words) : [];
    const named = byName.length > 0 ? new Set(byName.map((match) => match.species)) : undefined;
    if (words.length === 0 || named) {
      const fitting = described(description, { named, exactly: false, month });
      return fitting.length > 0 ? fitting : names.nearly(typed);
    }
    const near = names.nearly(typed);
    // Without a kind, the unknown word is the animal, and "red fox" is not whatever is red.
    const hasKind = description.terms.some((term) => term.is === 'kind');
    return near.length === 0 && hasKind ? described(description, { exactly: false, month }) : near;
  }

  return (query: string, month?: number): Found[] => {
    const typed = foldedSpellings(query)[0]!.slice(0, MOST_WORDS);
    const byName = names.exactly(typed);
    const description = readDescription(typed);
    if (description.terms.length === 0) return byName.length > 0 ? byName : names.nearly(typed);
    if (byName.length === 0) return withoutNames(typed, description, month);
    // "Bull" begins a name more often than it asks for every male.
    const isName =
      description.otherWords.length > 0 || description.terms.every((term) => term.is === 'form');
    return isName ? byName : afterNames(byName, description, month);
  };
}
