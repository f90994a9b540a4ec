import * as ts from 'typescript';
import { listSourceNodes } from '../../../__tests__/support/sourceNodes';
import arabicStrings from '../ar.json';
import englishStrings from '../en.json';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

interface StringEntry {
  /** Without the plural suffix. */
  key: string;
  pluralForm: string | undefined;
  text: string;
}

function listEntries(strings: object, prefix = ''): StringEntry[] {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string'
      ? {
          key: prefix + name.replace(PLURAL_SUFFIX, ''),
          pluralForm: PLURAL_SUFFIX.exec(name)?.[1],
          text: value,
        }
      : listEntries(value, `${prefix}${name}.`),
  );
}

const sortUnique = (values: string[]) => [...new Set(values)].sort();
const listKeys = (entries: StringEntry[]) => sortUnique(entries.map(({ key }) => key));

/** Returns a "key: variable" line for each variable of a key, in any of its plural forms. */
function listVariables(entries: StringEntry[]) {
  return sortUnique(
    entries.flatMap(({ key, text }) => (text.match(/{{.*?}}/g) ?? []).map((name) => `${key}: ${name}`)),
  );
}

const english = listEntries(englishStrings);
const arabic = listEntries(arabicStrings);

it('has the same keys in both languages', () => {
  expect(listKeys(arabic)).toEqual(listKeys(english));
});

it('has the same interpolation variables in both languages', () => {
  // Arabic cites a surah by its name alone.
  const expectedVariables = listVariables(english).filter(
    (line) => line !== 'event.verseCitation: {{surah}}',
  );

  expect(listVariables(arabic)).toEqual(expectedVariables);
});

it.each([
  { language: 'en', entries: english, forms: ['one', 'other'] },
  { language: 'ar', entries: arabic, forms: ['zero', 'one', 'two', 'few', 'many', 'other'] },
])('has every plural form of language "$language"', ({ entries, forms }) => {
  const pluralKeys = listKeys([...english, ...arabic].filter(({ pluralForm }) => pluralForm));
  const actualForms = entries
    .filter(({ key }) => pluralKeys.includes(key))
    .map(({ key, pluralForm }) => `${key}_${pluralForm}`);

  expect(actualForms.sort()).toEqual(
    pluralKeys.flatMap((key) => forms.map((form) => `${key}_${form}`)).sort(),
  );
});

it('has no empty string', () => {
  expect([...english, ...arabic].filter(({ text }) => text.trim() === '')).toEqual([]);
});

it('has no middle dot in Arabic, where it reads as the digit zero', () => {
  expect(arabic.filter(({ text }) => text.includes('·'))).toEqual([]);
});

it('has no key that the source does not use', () => {
  const nodes = listSourceNodes();
  const literals = new Set(nodes.filter(ts.isStringLiteral).map(({ text }) => text));
  // `eras.${era}.name` becomes ['eras', '*', 'name'].
  const templates = nodes
    .filter(ts.isTemplateExpression)
    .filter(({ head }) => head.text.endsWith('.'))
    .map(({ head, templateSpans }) => [head, ...templateSpans.map(({ literal }) => literal)])
    .map((parts) =>
      parts
        .map(({ text }) => text)
        .join('*')
        .split('.'),
    );

  /** A variable segment matches a number, or a string that occurs in the source. */
  function matchesSegment(pattern: string, segment = '') {
    return pattern === '*' ? literals.has(segment) || /^\d+$/.test(segment) : pattern === segment;
  }

  function isKeyUsed(key: string) {
    const segments = key.split('.');
    return (
      literals.has(key) ||
      templates.some((template) =>
        template.every((pattern, index) => matchesSegment(pattern, segments[index])),
      )
    );
  }

  expect(listKeys(english).filter((key) => !isKeyUsed(key))).toEqual([]);
});
