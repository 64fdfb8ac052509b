import {
  isPromptDue,
  MAX_PROMPTS_PER_OPEN,
} from '@book-lovers/core/wheel/prompts';
import { useMemo, useState, type ReactNode } from 'react';
import { useWheel } from '../../../state/wheel/use-wheel';
import { ReviewRound } from './review-round';
import { useOpenedAt } from './use-opened-at';

/** Starts a new round of prompts for the due books at each app open. */
export function PileReview(): ReactNode {
  const { pile } = useWheel();
  const openedAt = useOpenedAt();
  const [reviewedOpenedAt, setReviewedOpenedAt] = useState<Date | null>(null);
  const isOver = reviewedOpenedAt === openedAt;
  const dueEntries = useMemo(
    () => (isOver ? [] : pile.filter((entry) => isPromptDue(entry, openedAt))),
    [isOver, openedAt, pile],
  );

  return (
    <ReviewRound
      key={openedAt.getTime()}
      entries={dueEntries}
      maxPromptCount={MAX_PROMPTS_PER_OPEN}
      canKeepAll
      onEnd={() => setReviewedOpenedAt(openedAt)}
    />
  );
}
