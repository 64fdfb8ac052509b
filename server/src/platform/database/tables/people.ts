import type { Generated } from 'kysely';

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

/** What other members may see of an entry. Hidden values are null. */
interface PublicEntryView {
  member_id: string;
  id: string;
  book_id: string;
  state: 'pile' | 'reading' | 'shelf';
  pile_position: number | null;
  moved_at: Date;
  finished_on: string | null;
  finished_precision: 'day' | 'month';
  rating: number | null;
  note: string | null;
  review: string | null;
  is_review_spoiler: boolean;
  /** Whether `note` or `review` is set. Indexed. */
  has_opinion: boolean;
}

interface DismissedSuggestionTable {
  member_id: string;
  book_id: string;
}

interface BookChangeTable {
  book_id: string;
  xid: Generated<string>;
}

export interface PeopleTables {
  block: BlockTable;
  book_change: BookChangeTable;
  dismissed_suggestion: DismissedSuggestionTable;
  public_entry: PublicEntryView;
  shareable_entry: ShareableEntryView;
}
