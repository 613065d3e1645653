import { firstUnusedName, nameProblem, tidyName, withSuffix } from '../../utils/projectNames';

test.each(['a', '猫', 'e\u0301', 'कि', '🐈', '👍🏽', '👩‍👩‍👧', '🇪🇬'])('%s is one character', (one) => {
  expect(nameProblem(one.repeat(40))).toBeNull();
  expect(nameProblem(one.repeat(41))).toBe('tooLong');
  expect(withSuffix(one.repeat(40), ' copy')).toBe(`${one.repeat(35)} copy`);
});

test('a name is trimmed and kept on one line', () => {
  expect(tidyName('  My\r\ncat\u3000')).toBe('My cat');
  expect(nameProblem(tidyName(' \t '))).toBe('empty');
});

test('a new name takes the first free number', () => {
  expect(firstUnusedName((number) => `A${number}`, ['A1', 'A3'])).toBe('A2');
});
