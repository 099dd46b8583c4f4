const NativePluralRules = Intl.PluralRules;

function loadI18n() {
  jest.resetModules();
  return jest.requireActual('./index').i18n;
}

afterEach(() => {
  Intl.PluralRules = NativePluralRules;
});

it('chooses plural forms on an engine without Intl.PluralRules', () => {
  delete Intl.PluralRules;
  const i18n = loadI18n();
  i18n.addResources('en', 'translation', { zone_one: 'zone', zone_other: 'zones' });
  i18n.addResources('vi', 'translation', { zone_other: 'khu vực' });

  expect(i18n.t('zone', { count: 1 })).toBe('zone');
  expect(i18n.t('zone', { count: 2 })).toBe('zones');
  expect(i18n.t('zone', { count: 1, lng: 'vi' })).toBe('khu vực');
});

it('interpolates text without HTML escaping', () => {
  expect(loadI18n().t('common.noMatches', { query: '<R&D>' })).toContain('<R&D>');
});
