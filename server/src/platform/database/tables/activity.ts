import type { EventKind } from '@book-lovers/core/activity/activity-line';
import type { Generated, GeneratedAlways } from 'kysely';

interface MemberActivityColumns {
  /** False stops others from following the member or finding them by name. */
  is_discoverable: Generated<boolean>;
  /** When a new member accepted the invite of `invited_by`. */
  invited_at: Date | null;
  /** `name_key` without accents. */
  name_search_key: GeneratedAlways<string | null>;
}

interface FollowTable {
  follower_id: string;
  followed_id: string;
  created_at: Date;
}

interface ActivityEventTable {
  member_id: string;
  book_id: string;
  kind: EventKind;
  created_at: Date;
}

interface ActivityReadMarkerTable {
  member_id: string;
  /** The time of the newest line that the member has seen. */
  seen_at: Date;
}

export interface ActivityTables {
  member: MemberActivityColumns;
  follow: FollowTable;
  activity_event: ActivityEventTable;
  activity_read_marker: ActivityReadMarkerTable;
}
