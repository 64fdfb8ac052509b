import { z } from 'zod';
import type { StoredBook } from '../books/book';
import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from '../limits';
import type { MemberSummary } from '../people/member-summary';
import { createTextSchema } from '../text/text-schema';

export const MAX_FOLLOW_COUNT = 500;
export const MAX_NAME_RESULT_COUNT = 30;

export const nameSearchSchema = z.object({
  query: createTextSchema({
    label: 'A name',
    minLength: MIN_DISPLAY_NAME_LENGTH,
    maxLength: MAX_DISPLAY_NAME_LENGTH,
  }),
});

/** A row of the Friends screen. */
export interface ListedMember extends MemberSummary {
  bio: string | null;
  canFollow: boolean;
}

export interface Inviter {
  member: ListedMember;
  /** Books that the inviter has read or is reading, favourites first. */
  books: StoredBook[];
}
