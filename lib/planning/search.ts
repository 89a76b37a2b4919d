import type { Commitment } from './records';
import { normalizeName } from './text';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** The iOS keyboard types these in place of `'`. */
const CURLY_APOSTROPHES = /[‘’]/g;

/** Unicode normalization is too slow to repeat for every name on every keystroke. */
const searchTextCache = new WeakMap<Commitment, string>();

/** Returns the commitments whose name contains every word of `query`, ignoring case and accents. */
export function searchCommitments(
  commitments: readonly Commitment[],
  query: string,
): readonly Commitment[] {
  const queryText = toSearchText(query);
  if (queryText === '') return commitments;

  const words = queryText.split(' ');
  return commitments.filter((commitment) => {
    const nameText = searchTextCache.get(commitment) ?? toSearchText(commitment.name);
    searchTextCache.set(commitment, nameText);
    return words.every((word) => nameText.includes(word));
  });
}

function toSearchText(text: string): string {
  return normalizeName(text)
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(CURLY_APOSTROPHES, "'")
    .toLowerCase();
}
