import type { Database } from './connection';

/** Returns a getter that calls `prepare` once for each database. For queries on hot paths. */
export function definePreparedQuery<Query>(
  prepare: (db: Database) => Query,
): (db: Database) => Query {
  const queryByDatabase = new WeakMap<Database, Query>();
  return db => {
    const query = queryByDatabase.get(db) ?? prepare(db);
    queryByDatabase.set(db, query);
    return query;
  };
}
