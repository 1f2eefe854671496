import { createI18n, resolveLanguage } from '../../src/presentation/i18n';

function flattenMessages(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function listMessages(language: 'en' | 'fr') {
  return flattenMessages(
    createI18n(language).getResourceBundle(language, 'translation'),
  );
}

function listKeys(language: 'en' | 'fr') {
  return listMessages(language)
    .map(([key]) => key)
    .sort();
}

/** Ignores `count`, which a singular form may spell as a word. */
function listPlaceholders(language: 'en' | 'fr') {
  return listMessages(language)
    .flatMap(([key, message]) =>
      [...new Set(message.match(/{{(?!count}})\w+/g))].map(
        name => `${key} ${name}`,
      ),
    )
    .sort();
}

test('English and French have the same keys', () => {
  expect(listKeys('fr')).toEqual(listKeys('en'));
});

test('English and French messages have the same placeholders', () => {
  expect(listPlaceholders('fr')).toEqual(listPlaceholders('en'));
});

test.each([
  ['a straight apostrophe or quotation mark', /['"]/],
  ['a space before ?, ! or ;', /\s[?!;]/],
  [
    'a colon or guillemet without its no-break space',
    /[^\u00a0][:»]|«[^\u00a0]/,
  ],
])('no French message has %s', (_description, pattern) => {
  const matches = listMessages('fr').filter(([, message]) =>
    pattern.test(message),
  );

  expect(matches).toEqual([]);
});

test('French treats zero as singular', () => {
  const { t } = createI18n('fr');

  expect(t('common.time.daysAgo', { count: 0 })).toBe('Il y a 0 jour');
});

test.each([
  [['fr-CA', 'en-CA'], 'fr'],
  [['pa-IN', 'fr'], 'fr'],
  [['zh-Hans-CN'], 'en'],
  [[], 'en'],
])('language tags %j resolve to %s', (languageTags, expectedLanguage) => {
  expect(resolveLanguage(languageTags)).toBe(expectedLanguage);
});
