import type { ReactNode } from 'react';
import { ReviewRound } from './review-round';
import { useOpenedAt } from './use-opened-at';

/** Starts a new round of prompts at each app open. */
export function PileReview(): ReactNode {
  const openedAt = useOpenedAt();
  return <ReviewRound key={openedAt.getTime()} openedAt={openedAt} />;
}
