import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { normalizeSearchText } from '../utils/searchText';

/** Requires `matchWord` of every word of `query`. Words that fold to nothing are ignored. */
export function matchEveryWord(query: string, matchWord: (word: string) => SQL | undefined): SQL | undefined {
  return and(...query.split(/\s+/).filter(normalizeSearchText).map(matchWord));
}

/** Matches rows whose folded `column` contains every word of `query`. Undefined for a blank query. */
export function matchSearchText(column: SQLWrapper, query: string): SQL | undefined {
  return matchEveryWord(query, (word) => {
    const pattern = `%${normalizeSearchText(word).replace(/[\\%_]/g, '\\$&')}%`;
    return sql`${column} LIKE ${pattern} ESCAPE '\\'`;
  });
}
