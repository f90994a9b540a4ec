import * as fc from 'fast-check';
import { countCharacters, createTextSchema } from '../textSchema';

const schema = createTextSchema({ min: 2, max: 5 });

test.each([
  ['  abc\n', 3],
  ['a b', 3],
  ['🕋🕌', 2],
  ['حِرَاء', 6],
  [' \n\t', 0],
])('counts %j as %d code points after trimming', (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

test('trims the parsed text and keeps its line breaks', () => {
  expect(schema.parse(' a\nb ')).toBe('a\nb');
});

test.each([
  ['a ', 'must have at least 2 characters'],
  ['abcdef', 'must have at most 5 characters'],
  ['a\0b', 'must not contain a NUL character'],
])('refuses %j: %s', (text, message) => {
  expect(() => schema.parse(text)).toThrow(message);
});

test('accepts a text exactly when its character count is within the limits', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('a', 'م', '🕋', ' ', '\n') }), (text) => {
      const count = countCharacters(text);
      expect(schema.safeParse(text).success).toBe(count >= 2 && count <= 5);
    }),
    { seed: 1 },
  );
});
