import { onceForBothPhones } from '../compile/onceForBothPhones';

const compiledFor = (platform: string, source: string, filename = 'a.js') =>
  onceForBothPhones({ platform, source, inputs: [filename] }, () => platform);

test('the second phone gets the code of the first only where it cannot differ', () => {
  compiledFor('ios', 'one');
  expect(compiledFor('web', 'one')).toBe('web');
  expect(compiledFor('android', 'two')).toBe('android');
  expect(compiledFor('android', 'one', 'b.js')).toBe('android');
  expect(compiledFor('android', 'one')).toBe('ios');

  for (const source of ['Platform.OS', 'Platform.select({})', 'process.env.EXPO_OS', "'use dom'"]) {
    compiledFor('ios', source);
    expect(compiledFor('android', source)).toBe('android');
  }
});
