import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { normalizeSearchText } from '../utils/searchText';

/** Matches rows whose folded `column` contains every word of `query`. Undefined for a blank query. */
export function matchSearchText(column: SQLWrapper, query: string): SQL | undefined {
  const terms = query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  return and(
    ...terms.map((term) => sql`${column} LIKE ${`%${term.replace(/[\\%_]/g, '\\$&')}%`} ESCAPE '\\'`),
  );
}
