import type {
  Suggestion,
  Suggestions,
} from '@book-lovers/core/discovery/suggestion';
import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OfflineNotice } from '../../../components/offline-notice';
import { QueryFallback } from '../../../components/query-fallback';
import { useBookLookups } from '../../../state/catalogue/use-book-lookups';
import { Button } from '../../../ui/controls/button';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { Text } from '../../../ui/controls/text';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';
import {
  NewBookActions,
  PileBookActions,
  SuggestionRow,
} from './suggestion-row';
import { useSuggestions } from './use-suggestions';

interface SuggestionList {
  value: 'new' | 'familiar' | 'pile';
  label: string;
  hint: string;
  suggestions: Suggestion[];
}

function listNonEmptyLists({
  newAuthors,
  nextInSeries,
  byKnownAuthors,
  pileBets,
}: Suggestions): SuggestionList[] {
  const hasFallbacks = newAuthors.some(
    ({ reason }) => reason.kind !== 'readers',
  );
  const hasKnownAuthors = byKnownAuthors.length > 0;
  const lists: SuggestionList[] = [
    {
      value: 'new',
      label: 'New to you',
      hint: hasFallbacks
        ? 'Few readers here share your books yet, so we also went by genre and popularity.'
        : 'Authors who are new to you, from readers whose taste is like yours',
      suggestions: newAuthors,
    },
    {
      value: 'familiar',
      label: hasKnownAuthors ? 'Familiar' : 'Series',
      hint: hasKnownAuthors
        ? 'More from the series and authors on your wheel'
        : "The next book in each series that you're following",
      suggestions: [...nextInSeries, ...byKnownAuthors],
    },
    {
      value: 'pile',
      label: 'Your pile',
      hint: 'The best bets among the books that you already want',
      suggestions: pileBets,
    },
  ];
  return lists.filter(({ suggestions }) => suggestions.length > 0);
}

const PAGE_SIZE = 15;

function SuggestionRows({ value, suggestions }: SuggestionList): ReactNode {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const shownSuggestions = suggestions.slice(0, rowCount);
  useBookLookups(shownSuggestions.map(({ book }) => book));
  const Actions = value === 'pile' ? PileBookActions : NewBookActions;
  return (
    <View>
      {shownSuggestions.map((suggestion) => (
        <SuggestionRow
          key={suggestion.book.id}
          suggestion={suggestion}
          actions={<Actions book={suggestion.book} />}
        />
      ))}
      {suggestions.length > rowCount && (
        <Button
          label="Show more"
          variant="plain"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

function SuggestionLists({ data }: { data: Suggestions }): ReactNode {
  const navigation = useNavigation();
  const [selection, setSelection] = useState<SuggestionList['value']>('new');
  const lists = listNonEmptyLists(data);
  const list = lists.find(({ value }) => value === selection) ?? lists[0];

  if (!list) {
    return (
      <EmptyState
        icon={Compass}
        title="Nothing to suggest yet"
        message="Suggestions come from readers who share your books."
      >
        <Button
          label="Invite a friend"
          onPress={() => navigation.navigate('InviteFriends')}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <OfflineNotice detail="These may be out of date." />
      {lists.length > 1 && (
        <SegmentedControl
          label="Suggestions to show"
          options={lists}
          value={list.value}
          onChange={setSelection}
        />
      )}
      <View>
        <Text variant="caption" color="textMuted" align="center">
          {list.hint}
        </Text>
        <SuggestionRows key={list.value} {...list} />
      </View>
    </>
  );
}

export function SuggestionsScreen(): ReactNode {
  const query = useSuggestions();
  return (
    <Screen title="What to read next" isScrollable onRefresh={query.refetch}>
      {query.data ? (
        <SuggestionLists data={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
