interface BlockTable {
  blocker: string;
  blocked: string;
}

/** The entries that count as shared. */
interface ShareableEntryView {
  member_id: string;
  book_id: string;
  state: 'reading' | 'shelf';
}

export interface PeopleTables {
  block: BlockTable;
  shareable_entry: ShareableEntryView;
}
