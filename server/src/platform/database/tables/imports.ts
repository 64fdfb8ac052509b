import type { ColumnType, Generated } from 'kysely';

/** One group of fields that an import filled in on an existing entry. */
export interface ImportFill {
  entryId: string;
  /** The fields' earlier values. */
  previous: Record<string, unknown>;
  /** A hash of their new values, so that a deleted review leaves no copy here. */
  hash: string;
}

export interface ImportJobTable {
  member_id: string;
  id: string;
  file_name: string;
  /** The number of entries in the request. */
  rows: number;
  /** The number of entries added to the wheel. */
  imported: number;
  /** A job commits as `done`, and becomes `failed` if another attempt replaces it. */
  status: 'parsed' | 'done' | 'failed';
  /** The resolved book of each entry of the request. */
  book_ids: string[];
  skipped_indexes: Generated<number[]>;
  filled_count: Generated<number>;
  made_private_count: Generated<number>;
  left_five_count: Generated<number>;
  /** The number of entries taken over from earlier imports that were undone. */
  inherited_count: Generated<number>;
  /** Written as JSON text. */
  fills: ColumnType<ImportFill[], string | undefined, string>;
  /** Null until the import is undone. */
  removed_count: number | null;
  created_at: Date;
}

export interface ImportTables {
  import_job: ImportJobTable;
}
