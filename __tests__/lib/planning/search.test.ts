import { buildCommitment } from '@/dev/fixtures/builders';
import { searchCommitments } from '@/lib/planning/search';

const NAMES = ['Condomínio', 'Conta de água', 'Cartao', "Sam's Club", 'Disney+ (4K)'];

function searchNames(query: string) {
  const commitments = NAMES.map((name) => buildCommitment({ name }));
  return searchCommitments(commitments, query).map(({ name }) => name);
}

describe('searchCommitments', () => {
  it.each([
    ['ignores case', 'DISNEY', 'Disney+ (4K)'],
    ['ignores accents in the name', 'condominio', 'Condomínio'],
    ['ignores accents in the query', 'cartão', 'Cartao'],
    ['ignores decomposed accents', 'a\u0301gua', 'Conta de água'],
    ['ignores stray spaces', '  conta \u00a0 de ', 'Conta de água'],
    ['ignores a pasted zero-width space', 'agua\u200b', 'Conta de água'],
    ['matches words in any order', 'agua conta', 'Conta de água'],
    ['matches the middle of a word', 'domin', 'Condomínio'],
    ['matches a curly apostrophe to a straight one', 'sam’s', "Sam's Club"],
    ['treats pattern characters as text', '+ (4', 'Disney+ (4K)'],
  ])('%s', (_behaviour, query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it('requires every word', () => {
    expect(searchNames('conta luz')).toEqual([]);
  });

  it('returns every commitment for a blank query', () => {
    expect(searchNames('  ')).toEqual(NAMES);
  });
});
