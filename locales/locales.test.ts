import { en } from './en';
import { fr } from './fr';

/** Maps each key to the sorted names of its placeholders. */
function listPlaceholders(translations: object, prefix = ''): [string, string[]][] {
  return Object.entries(translations).flatMap(([key, value]): [string, string[]][] =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/{{\w+/g))].sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('French has the same keys and placeholders as English', () => {
  expect(Object.fromEntries(listPlaceholders(fr))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});

test('French has no breaking space before a colon, a question mark or an exclamation mark', () => {
  expect(JSON.stringify(fr).match(/\S* [:?!]/g)).toBeNull();
});
