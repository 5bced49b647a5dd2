import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Like `inArray`, but binds any number of `ids` as one JSON parameter. */
export function matchIds(column: SQLWrapper, ids: string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(ids)}))`;
}
