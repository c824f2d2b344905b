import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import fc from 'fast-check';

import { activateLocale } from './activate';
import { asTyped } from './as-typed';

test('plurals work with the rules that are bundled for Hermes', async () => {
  const limit = 30;
  const tooLong = (excess: number) =>
    t`${plural(excess, { one: '# character', other: '# characters' })} too many. The limit is ${limit}.`;
  await activateLocale('es', 'MX');

  expect(Intl.PluralRules).toHaveProperty('polyfilled', true);
  expect([1, 2].map(tooLong)).toEqual([
    'Sobra 1 carácter. El límite es 30.',
    'Sobran 2 caracteres. El límite es 30.',
  ]);
});

test.each([
  ['en', 'US', '1/31/2027'],
  ['en', 'GB', '31/01/2027'],
  ['ja', null, '2027/1/31'],
] as const)('dates in %s, %s, read %s', async (locale, region, date) => {
  await activateLocale(locale, region);
  expect(new Intl.DateTimeFormat(i18n.locale).format(new Date(2027, 0, 31))).toBe(date);
});

test('the language chosen last wins, though an earlier one takes longer to load', async () => {
  await Promise.all([activateLocale('de'), activateLocale('en')]);
  expect(t`Back`).toBe('Back');
});

test('a name comes through a message exactly as typed', async () => {
  await activateLocale('de');
  const unit = fc.constantFrom('\\', 'x41', 'u0041', '{name}', '$&', '<b>', "'", '#', 'ポチ🐕');
  fc.assert(
    fc.property(fc.string({ unit }), (typed) => {
      const name = asTyped(typed);
      expect(t`Delete ${name}?`).toBe(`${typed} löschen?`);
    }),
  );
});
