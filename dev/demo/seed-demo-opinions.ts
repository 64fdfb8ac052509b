import type { ChangeInput } from '@book-lovers/core/wheel/wheel-change';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import type { MemberClient } from '../member-client';
import { sendChanges, sendSyncRequest } from '../wheel-client';
import { DEMO_OPINIONS, type DemoOpinions } from './demo-opinions';

function findRating(
  { book, fiveSlot }: WheelEntry,
  { ratings }: DemoOpinions,
): number | null {
  if (fiveSlot !== null) {
    return 5;
  }
  const match = Object.entries(ratings).find(([, titles]) =>
    titles.split('; ').includes(book.title),
  );
  return match ? Number(match[0]) : null;
}

function listOpinionChanges(
  entry: WheelEntry,
  opinions: DemoOpinions,
): ChangeInput[] {
  const entryId = entry.id;
  const rating = findRating(entry, opinions);
  const review = opinions.reviews[entry.book.title];
  const changes: ChangeInput[] = [];
  if (rating !== null) {
    changes.push({ type: 'setRating', entryId, rating });
  }
  if (review) {
    changes.push({
      type: 'setReview',
      entryId,
      review,
      isReviewShared: true,
      isReviewSpoiler: false,
      expectedReview: null,
      wasShared: false,
    });
  }
  if (entry.state === 'reading') {
    changes.push({ type: 'setProgress', entryId, progress: opinions.progress });
  }
  return changes;
}

/** Adds ratings, reviews, progress and follows, from which Activity arises. */
export async function seedDemoOpinions(
  getMember: (name: string) => MemberClient,
): Promise<void> {
  for (const [name, opinions] of Object.entries(DEMO_OPINIONS)) {
    const member = getMember(name);
    const { entries } = await sendSyncRequest(member);
    await sendChanges(
      member,
      entries.flatMap((entry) => listOpinionChanges(entry, opinions)),
    );
    for (const followedName of opinions.follows) {
      await member.api.activity.followMember.mutate({
        memberId: getMember(followedName).id,
      });
    }
  }
}
