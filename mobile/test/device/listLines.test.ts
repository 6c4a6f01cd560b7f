import { linesOf } from '~/components/species/listLines';

test('the list keeps the order of a search, so "fish" shows trout before the Fish Hawk', () => {
  const [whitefish, trout, osprey] = ['name', 'description', 'name'].map(
    (how, id) => ({ how, species: { id } }) as never,
  );
  expect(linesOf([whitefish, trout, osprey], false, 1)).toEqual([
    [whitefish],
    'speciesPage.list.found.description',
    [trout],
    'speciesPage.list.found.name',
    [osprey],
  ]);
});
