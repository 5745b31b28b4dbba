import type { QueryRunner } from './connection';

/** Returns a getter that calls `prepare` once for each database. For queries on hot paths. */
export function definePreparedQuery<Query>(
  prepare: (db: QueryRunner) => Query,
): (db: QueryRunner) => Query {
  const queryByDatabase = new WeakMap<QueryRunner, Query>();
  return db => {
    const query = queryByDatabase.get(db) ?? prepare(db);
    queryByDatabase.set(db, query);
    return query;
  };
}
