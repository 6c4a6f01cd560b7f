import { expect, test } from 'vitest';

import { createSpeciesSearch } from '../src/search/speciesSearch';

const species = (commonName: string, more = {}) => ({
  id: commonName,
  group: 'mammal' as const,
  traits: [],
  lengthCm: null,
  months: [],
  abundance: null,
  climateCauses: [],
  climateOutlook: null,
  climateHelp: '',
  waterLimitC: null,
  waterLimitMeasure: null,
  waterLimitSource: '',
  commonName,
  scientificName: '',
  nameSalish: '',
  nameKootenai: '',
  aliases: [],
  ...more,
});

const search = createSpeciesSearch([
  species('Beaver', { scientificName: 'Castor canadensis' }),
  species('Black Bear'),
  species('Canada Goose'),
  species('Common Gartersnake'),
  species('Elk', { aliases: ['Wapiti'] }),
  species('White-tailed Deer'),
]);
const found = (query: string) => search(query).map((match) => match.species.commonName);

test.each([
  ['bea', ['Beaver', 'Black Bear']],
  ['BEAR', ['Black Bear']],
  ['canad', ['Canada Goose', 'Beaver']],
  ['goose canada', ['Canada Goose']],
  ['garter snake', ['Common Gartersnake']],
  ['whitetail', ['White-tailed Deer']],
  ['beever', ['Beaver']],
  ['baever', ['Beaver']],
  ['bevaer', ['Beaver']],
  ['gartrsn', ['Common Gartersnake']],
  ['canada gooose', ['Canada Goose']],
  ['geese', ['Canada Goose']],
  ['snakes', ['Common Gartersnake']],
  ['black bare', ['Black Bear']],
  ['zebra', []],
  ['constructor', []],
  ['.*(', []],
])('"%s" finds %j', (query, names) => expect(found(query)).toEqual(names));

test('a match tells which name it was', () => {
  expect(search('wapit')).toMatchObject([{ kind: 'aliases', name: 'Wapiti' }]);
});

test('a match tells when it is only a near spelling', () => {
  expect(search('beaver')).toMatchObject([{ how: 'name' }]);
  expect(search('beever')).toMatchObject([{ how: 'nearSpelling' }]);
});

// The names here are made up: one letter between "zz" and "qq".
test.each([
  ['\u0294', ['\u0241', '\u0242', '\u02BE', '?', '7', "'", '']],
  ['k\u0313', ['k\u0315', 'k\u02BC', 'k\u2019', "k'", 'k']],
  ['\u026B', ['\u0142', '\u026C', '\u2C61', '\u01C2', '\u019A', 'l']],
  ['\u019B', ['\u03BB', 'tl']],
  ['\u023C', ['\u00A2', 'c', 'ts']],
  ['k\u034F\u02B7', ['k\u02B7', 'kw', 'k']],
  ['a\u00B7', ['a\u1427', 'a\u2E31', 'a.', 'a:', 'a']],
  ['\u010D\u0161x\u0323\u00E1', ['c\u030Cs\u030Cx\u0323a\u0301', 'csxa']],
])('%s is found however it is written', (letter, others) => {
  // Two of the letter, so that forgiving one typo cannot be what finds it.
  const spell = (form: string) => `zz${form}m${form}qq`;
  for (const kind of ['nameSalish', 'nameKootenai']) {
    const find = createSpeciesSearch([
      species('Other'),
      species('Wanted', { [kind]: spell(letter) }),
    ]);
    for (const form of [letter, ...others]) {
      expect(find(spell(form)), form).toMatchObject([
        { species: { commonName: 'Wanted' }, how: 'name', kind, name: spell(letter) },
      ]);
    }
  }
});
