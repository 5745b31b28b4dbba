import type { Pool } from 'pg';

/** JSON documents in the `dev` schema, so that payments outlive a restart. */
export class DocumentStore {
  private constructor(private readonly pool: Pool) {}

  static async open(pool: Pool): Promise<DocumentStore> {
    // The statements run as one transaction, so the lock serializes servers that start together.
    await pool.query(`
      select pg_advisory_xact_lock(hashtext('dev_komoju'));
      create schema if not exists dev;
      create table if not exists dev.komoju_documents (
        id text primary key,
        sequence bigint generated always as identity,
        document jsonb not null
      );
      create index if not exists komoju_documents_index
        on dev.komoju_documents using gin (document jsonb_path_ops)`);
    return new DocumentStore(pool);
  }

  async saveDocument<Document extends { id: string }>(document: Document): Promise<Document> {
    await this.pool.query(
      `insert into dev.komoju_documents (id, document) values ($1, $2)
       on conflict (id) do update set document = excluded.document`,
      [document.id, document],
    );
    return document;
  }

  /** Returns the documents that contain `pattern`, newest first. */
  async findDocuments<Document>(pattern: Partial<Document>): Promise<Document[]> {
    const { rows } = await this.pool.query<{ document: Document }>(
      'select document from dev.komoju_documents where document @> $1 order by sequence desc',
      [pattern],
    );
    return rows.map(row => row.document);
  }
}
