import { getLocales } from 'expo-localization';

import { getDeviceLanguage } from '@/lib/i18n/language';

describe('getDeviceLanguage', () => {
  it.each([
    [['pt'], 'pt-BR'],
    [['es', 'pt', 'en'], 'pt-BR'],
    [['en', 'pt'], 'en'],
    [['de'], 'en'],
  ])('maps the preferred languages %j to %s', (languageCodes, expected) => {
    const locales = languageCodes.map((languageCode) => ({ languageCode }));
    jest.mocked(getLocales).mockReturnValue(locales as ReturnType<typeof getLocales>);

    expect(getDeviceLanguage()).toBe(expected);
  });
});
