import { loadDrugNames } from './loadDrugNames';

interface IndexEntry {
  name: string;
  searchKey: string;
}

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const PERIODS_AND_APOSTROPHES = /[.'\u2018\u2019]/g;
const WORD_SEPARATORS = /[\s\u2010-\u2014-]+/g;

let cachedIndex: readonly IndexEntry[] | undefined;

function createSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(PERIODS_AND_APOSTROPHES, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}

function getIndex(): readonly IndexEntry[] {
  try {
    cachedIndex ??= loadDrugNames().map(name => ({ name, searchKey: createSearchKey(name) }));
    return cachedIndex;
  } catch {
    // Suggestions are optional: the name field accepts free text, and the next search retries.
    return [];
  }
}

/**
 * Returns up to `limit` names that contain `query`, ignoring case, accents, punctuation and extra
 * whitespace. Prefix matches come first, then word-prefix matches, then substring matches, each
 * group in alphabetical order. Returns no names if `query` is blank or the list fails to load.
 */
export function searchDrugNames(query: string, limit = 5): string[] {
  const queryKey = createSearchKey(query);
  if (queryKey === '' || limit <= 0) {
    return [];
  }
  const prefixMatches: string[] = [];
  const wordPrefixMatches: string[] = [];
  const substringMatches: string[] = [];
  for (const { name, searchKey } of getIndex()) {
    if (searchKey.startsWith(queryKey)) {
      prefixMatches.push(name);
    } else if (searchKey.includes(` ${queryKey}`)) {
      wordPrefixMatches.push(name);
    } else if (searchKey.includes(queryKey)) {
      substringMatches.push(name);
    }
  }
  return [...prefixMatches, ...wordPrefixMatches, ...substringMatches].slice(0, limit);
}
