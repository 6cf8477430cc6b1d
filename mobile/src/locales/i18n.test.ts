function loadI18n(languageTags) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () =>
      languageTags.map((languageTag) => {
        const [languageCode, regionCode = null] = languageTag.split('-');
        return { languageTag, languageCode, regionCode };
      }),
  }));
  return jest.requireActual('./i18n').i18n;
}

test.each([
  [['es-MX', 'en-US'], 'es-MX', '2 asientos'],
  [['es'], 'es', '2 asientos'],
  [['ca-ES', 'es-ES'], 'es-ES', '2 asientos'],
  [['en-US', 'es-US'], 'en-US', '2 seats'],
  [['de-DE'], 'en-DE', '2 seats'],
])('a phone set to %j uses %s', (languageTags, expectedTag, expectedText) => {
  const i18n = loadI18n(languageTags);

  expect([i18n.language, i18n.t('seats', { count: 2 })]).toEqual([expectedTag, expectedText]);
});

test('loads the active language only', () => {
  expect(Object.keys(loadI18n(['es-ES']).store.data)).toEqual(['es']);
});
