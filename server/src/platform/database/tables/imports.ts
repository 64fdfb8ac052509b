export interface ImportJobTable {
  member_id: string;
  id: string;
  file_name: string;
  /** The number of entries in the request. */
  rows: number;
  /** The number of entries added to the wheel. */
  imported: number;
  /** A job commits with its entries, so every stored job is `done`. */
  status: 'parsed' | 'done' | 'failed';
  /** The resolved book of each entry, kept to answer a retry. */
  book_ids: string[];
  /** Null until the import is undone. */
  removed_count: number | null;
  created_at: Date;
}

export interface ImportTables {
  import_job: ImportJobTable;
}
