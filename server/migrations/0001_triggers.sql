-- Rules that Drizzle's schema cannot express.
CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Table % is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER staff_actions_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON staff_actions
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
--> statement-breakpoint
CREATE TRIGGER balance_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON balance_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
--> statement-breakpoint
CREATE TRIGGER payout_batch_files_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON payout_batch_files
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
--> statement-breakpoint
-- Search tests thousands of token vectors for one page, so they stay inline and uncompressed.
ALTER TABLE search_documents ALTER COLUMN tokens SET STORAGE MAIN, SET (toast_tuple_target = 8160);
