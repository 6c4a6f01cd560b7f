import {
  createAnimalKey,
  createTrackKey,
  questionOfClue,
  reasonsFor,
  type Answers,
  type Clue,
} from '@field-guide/core/key/key';
import { createSpeciesSearch } from '@field-guide/core/search/speciesSearch';
import { describe, expect, test } from 'vitest';

import { readStarterSheets } from './starterSheets';

const { species, media } = readStarterSheets();
const JUNE = 6;

const label = ({ species, picture }) =>
  [species.commonName, picture?.form].filter(Boolean).join(': ');

describe('search of the starter guide', () => {
  // In the app's order, which breaks ties.
  const byName = species.toSorted((a, b) => a.commonName.localeCompare(b.commonName));
  const search = createSpeciesSearch(byName, media);

  test.each([
    ['snake with stripes', 'Common Gartersnake', 'description'],
    ['striped snake', 'Common Gartersnake', 'description'],
    ['brown duck', 'Mallard: Hen', 'description'],
    ['small grey bird on a rock', 'American Dipper', 'description'],
    ['baby frog', 'Columbia Spotted Frog: Tadpole', 'description'],
    ['female mallard', 'Mallard: Hen', 'description'],
    ['animal with a flat tail', 'Beaver', 'description'],
    ['duck with a green head', 'Mallard', 'description'],
    ['crow', 'Common Raven', 'description'],
    ['geese', 'Canada Goose', 'name'],
    ['brown bear', 'Grizzly Bear', 'name'],
    ['grizzly bare', 'Grizzly Bear', 'nearSpelling'],
    ['great blue herring', 'Great Blue Heron', 'nearSpelling'],
    ['kyote', 'Coyote', 'nearSpelling'],
  ])('"%s" finds %s first, as a %s', (query, first, how) => {
    const [match] = search(query, JUNE);
    expect([label(match), match.how]).toEqual([first, how]);
  });

  test('"fish" finds every fish before any bird', () => {
    const fish = species.filter(({ group }) => group === 'fish');
    const first = search('fish').slice(0, fish.length);
    expect(new Set(first.map((match) => match.species))).toEqual(new Set(fish));
  });

  test('"snakes" keeps the rattlesnake', () => {
    expect(search('snakes').map(label)).toContain('Prairie Rattlesnake');
  });

  test('an animal that the guide lacks gives only near spellings', () => {
    const few = species.filter(({ commonName }) => /Moose|Grizzly|Rattlesnake/.test(commonName));
    const searchFew = createSpeciesSearch(few, media);
    for (const query of ['crow', 'mouse']) {
      expect(new Set(searchFew(query).map((match) => match.how))).toEqual(
        new Set(['nearSpelling']),
      );
    }
    expect(searchFew('brown zebra')).toEqual([]);
  });
});

function answersOf(said: string): Answers {
  const clues = said.split(' ') as Clue[];
  return Object.fromEntries(clues.map((clue) => [questionOfClue(clue), [clue]]));
}

describe('the key to the starter guide', () => {
  const rank = createAnimalKey(species, media);
  const topThree = (said: string, key = rank) =>
    key(answersOf(said), JUNE).matches.slice(0, 3).map(label);

  test.each([
    ['Mallard: Hen', 'group:bird birdShape:duck colour:brown pattern:spots size:shoe place:pond'],
    ['American Dipper', 'group:bird colour:black size:finger place:stream doing:diving'],
    ['Long-toed Salamander: Adult', 'group:reptile reptileShape:lizard colour:black size:hand'],
    ['Western Toad: Tadpole', 'group:fish size:finger colour:black place:pond pattern:plain'],
    ['Common Merganser: Drake', 'group:bird birdShape:duck head:black breast:white place:stream'],
    ['American Dipper', 'group:bird birdShape:songbird habit:bobbing back:black'],
    ['Osprey', 'group:bird birdShape:gull habit:hovering head:white back:brown'],
    ['Pacific Treefrog: Tadpole', 'group:amphibian colour:grey amphibianMark:sideEyes'],
    ['Beaver', 'group:mammal size:arm colour:green tail:flat doing:swimming'],
    ['Brook Trout', 'group:fish fishShape:trout size:finger fishMark:whiteFinEdges'],
    ['Prairie Rattlesnake', 'group:reptile colour:yellow pattern:spots reptileMark:rattle'],
  ])('%s is in the top three after mistaken answers', (name, said) => {
    expect(topThree(said)).toContain(name);
  });

  test('no answer drops a species, and it says when nothing fits', () => {
    const said = 'group:fish size:horse colour:blue pattern:stripes place:trees doing:slithering';
    const { matches, nothingFits } = rank(answersOf(said));
    expect(matches).toHaveLength(species.length);
    expect(nothingFits).toBe(true);
    expect(rank(answersOf('group:mammal colour:brown tail:flat')).nothingFits).toBe(false);
  });

  test('it asks the group first, and never a question that was skipped', () => {
    expect(rank({}).next).toBe('group');
    const answers: Answers = answersOf('group:bird');
    const asked: string[] = [];
    for (let next = rank(answers).next; next; next = rank(answers).next) {
      asked.push(next);
      answers[next] = [];
    }
    expect(asked).toContain('birdShape');
    expect(asked).not.toContain('fishShape');
    expect(new Set(asked).size).toBe(asked.length);
  });

  test('the month and how common it is part two alike, and one without traits is offered', () => {
    const osprey = species.find(({ commonName }) => commonName === 'Osprey')!;
    const like = (id: string, more: object) => ({ ...osprey, id, commonName: id, ...more });
    const key = createAnimalKey(
      [
        like('New', { traits: [], lengthCm: null }),
        like('Winter', { months: [12, 1] }),
        like('Rare', { abundance: 'rare' }),
        osprey,
      ],
      [],
    );
    const said = 'group:bird birdShape:hawk bill:hooked colour:white';
    expect(topThree(said, key)).toEqual(['Osprey', 'Rare', 'Winter']);
    expect(label(key(answersOf(said), 1).matches[0])).toBe('Winter');
    expect(topThree('group:bird birdShape:duck colour:blue', key)[0]).toBe('New');
  });

  test('it says which answers fit, which are close and which differ', () => {
    const answers = answersOf('tail:flat size:arm colour:blue');
    expect(reasonsFor({ clues: ['tail:flat', 'size:desk', 'colour:brown'] }, answers)).toEqual({
      fits: ['tail:flat'],
      close: ['size:arm'],
      differs: ['colour:blue'],
      isDescribed: true,
    });
  });

  test('every form of a bird says the colour of its head and its chest', () => {
    const birds = species.filter(({ group }) => group === 'bird');
    const forms = media.filter(
      (each) =>
        each.kind === 'photo' &&
        each.traits.length > 0 &&
        birds.some(({ id }) => id === each.speciesId),
    );
    for (const { traits } of [...birds, ...forms]) {
      expect(traits.map(questionOfClue)).toEqual(expect.arrayContaining(['head', 'breast']));
    }
  });

  test('a track is found by its toes, claws, webbing and length', () => {
    const rankTracks = createTrackKey(species, media);
    expect(rankTracks({}).next).toBe('toes');
    const [best] = rankTracks(
      answersOf('toes:five claws:yes webbing:yes trackLength:hand'),
    ).matches;
    expect([best.species.commonName, best.picture?.trackPart]).toEqual(['Beaver', 'hind']);
  });
});
