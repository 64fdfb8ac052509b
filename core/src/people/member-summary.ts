import { z } from 'zod';
import { idSchema } from '../id-schema';

/** What an avatar and a name in a list need. */
export interface MemberSummary {
  id: string;
  displayName: string;
}

export const memberInputSchema = z.object({ memberId: idSchema });

/** The preview of a member's wheel has this many pile books, and as many shelf books. */
export const PREVIEW_ENTRY_COUNT = 30;
