import { normalizeName, normalizeText } from '@/lib/planning/text';

describe('normalizeName', () => {
  it.each([
    ['collapses white space', ' Car \n financing\u00a0', 'Car financing'],
    ['composes accents', 'Condomi\u0301nio', 'Condomínio'],
    ['drops NUL', 'Re\u0000nt', 'Rent'],
    ['drops an unpaired surrogate', 'Rent \ud83c', 'Rent'],
    ['keeps emoji', 'Rent 🏠', 'Rent 🏠'],
  ])('%s', (_, text, expected) => {
    expect(normalizeName(text)).toBe(expected);
  });
});

describe('normalizeText', () => {
  it('keeps line breaks', () => {
    expect(normalizeText('Agency 12\nAccount 34 ')).toBe('Agency 12\nAccount 34');
  });
});
