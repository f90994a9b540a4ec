import { noteFormSchema } from '../note';

test.each([
  [0, false],
  [1, true],
  [2000, true],
  [2001, false],
])('a padded note of %d emoji: valid is %s', (count, expected) => {
  expect(noteFormSchema.safeParse({ text: ` ${'🕋'.repeat(count)} ` }).success).toBe(expected);
});
