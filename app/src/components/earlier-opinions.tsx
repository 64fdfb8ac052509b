import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTRPC } from '../state/connection/trpc';
import { useWheel } from '../state/wheel/use-wheel';
import { SectionHeading } from '../ui/layout/section-heading';
import { OpinionRow } from './opinion-row';

const MAX_OPINION_COUNT = 3;

interface EarlierOpinionsProps {
  /** A book on the member's shelf. Null until the server has resolved it. */
  bookId: string | null;
  onNavigate: () => void;
}

/** Renders nothing until there is a note or a review to show. */
export function EarlierOpinions({
  bookId,
  onNavigate,
}: EarlierOpinionsProps): ReactNode {
  const trpc = useTRPC();
  const entry = useWheel().shelf.find(({ book }) => book.id === bookId);
  const { data } = useQuery(
    trpc.people.listOpinions.queryOptions(bookId ? { bookId } : skipToken),
  );
  const opinions = data?.items.filter(({ state }) => state === 'shelf') ?? [];

  if (!entry || opinions.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeading title="What earlier readers said" />
      {opinions.slice(0, MAX_OPINION_COUNT).map((opinion) => (
        <OpinionRow
          key={opinion.member.id}
          book={entry.book}
          opinion={opinion}
          onNavigate={onNavigate}
        />
      ))}
    </View>
  );
}
