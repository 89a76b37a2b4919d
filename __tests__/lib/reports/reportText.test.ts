import { createRange } from '@/lib/reports/monthRange';
import { buildFileName, formatRange } from '@/lib/reports/reportText';

import { EN_LOCALE, PT_BR_LOCALE } from '../../support/reports';

describe('buildFileName', () => {
  const range = createRange('2027-01', 12);

  it.each([
    ['Me', 'folga-me-2027-01-to-2027-12.pdf'],
    ['a/b', 'folga-a-b-2027-01-to-2027-12.pdf'],
    ['../Casa #2?', 'folga-casa-2-2027-01-to-2027-12.pdf'],
    ['Família Conceição', 'folga-familia-conceicao-2027-01-to-2027-12.pdf'],
    ['家族', 'folga-2027-01-to-2027-12.pdf'],
  ])('names the file of profile %s %s', (profileName, expected) => {
    expect(buildFileName(profileName, range, 'pdf', EN_LOCALE)).toBe(expected);
  });

  it('joins the months in Portuguese', () => {
    expect(buildFileName('Eu', range, 'csv', PT_BR_LOCALE)).toBe('folga-eu-2027-01-a-2027-12.csv');
  });

  it('names a single month once', () => {
    expect(buildFileName('Me', createRange('2027-03', 1), 'csv', EN_LOCALE)).toBe(
      'folga-me-2027-03.csv',
    );
  });
});

describe('formatRange', () => {
  it.each([
    [1, 'November 2027', EN_LOCALE],
    [2, 'November to December 2027', EN_LOCALE],
    [3, 'November 2027 to January 2028', EN_LOCALE],
    [2, 'Novembro a dezembro de 2027', PT_BR_LOCALE],
  ])('formats %i months from 2027-11 as "%s"', (monthCount, expected, locale) => {
    expect(formatRange(createRange('2027-11', monthCount), locale)).toBe(expected);
  });
});
