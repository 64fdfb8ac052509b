import type { EntryState } from '@book-lovers/core/wheel/wheel-entry';
import { nameSearchSchema } from '@book-lovers/core/activity/following';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { QueryFallback } from '../../../components/query-fallback';
import { useTRPC } from '../../../state/connection/trpc';
import { Avatar } from '../../../ui/controls/avatar';
import { Button } from '../../../ui/controls/button';
import { CheckMark } from '../../../ui/controls/check-mark';
import { ListRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';
import { SearchField } from '../../../ui/forms/search-field';
import { useDebouncedValue } from '../../../ui/forms/use-debounced-value';

const SEARCH_DELAY_MS = 250;
const ROWS_PER_STEP = 8;

const STATE_LABELS: Partial<Record<EntryState, string>> = {
  pile: 'Wants to read it',
  reading: 'Reading it now',
  shelf: 'Has read it',
};

interface InviteePickerProps {
  bookId: string;
  selectedIds: string[];
  /** Who is in the group already. */
  excludedIds?: string[];
  maxCount: number;
  onChange: (selectedIds: string[]) => void;
}

/** Lists the people whom the member may invite, and finds others by name. */
export function InviteePicker({
  bookId,
  selectedIds,
  excludedIds = [],
  maxCount,
  onChange,
}: InviteePickerProps): ReactNode {
  const trpc = useTRPC();
  const [searchText, setSearchText] = useState('');
  const [rowCount, setRowCount] = useState(ROWS_PER_STEP);
  // These lead the list. They follow the selection only when the search changes.
  const [pinnedIds, setPinnedIds] = useState(selectedIds);
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const searchInput = query
    ? nameSearchSchema.safeParse({ query }).data
    : undefined;
  const search = useQuery(
    trpc.activity.searchMembers.queryOptions(searchInput ?? skipToken),
  );
  const matches = useQuery(
    trpc.people.listMatches.queryOptions({ order: 'mostShared' }),
  );
  const foundIds =
    (query
      ? search.data
      : matches.data?.items.map(({ member }) => member)
    )?.map(({ id }) => id) ?? [];
  const invitees = useQuery(
    trpc.chat.listInvitees.queryOptions(
      { bookId, memberIds: [...pinnedIds, ...foundIds] },
      { placeholderData: keepPreviousData, enabled: matches.isFetched },
    ),
  );

  // A link or another screen may have named somebody who cannot be invited.
  const { data, isPlaceholderData } = invitees;
  useEffect(() => {
    const invitableIds = selectedIds.filter(
      (id) =>
        !pinnedIds.includes(id) || data?.some((invitee) => invitee.id === id),
    );
    if (
      data &&
      !isPlaceholderData &&
      invitableIds.length < selectedIds.length
    ) {
      onChange(invitableIds);
    }
  }, [data, isPlaceholderData, pinnedIds, selectedIds, onChange]);

  if (!data) {
    return <QueryFallback query={invitees} />;
  }
  const candidates = [
    ...data.filter(({ id }) => pinnedIds.includes(id)),
    ...data.filter(({ id }) => !pinnedIds.includes(id)),
  ].filter(
    ({ id }) => !excludedIds.includes(id) && (!query || foundIds.includes(id)),
  );
  const shownCount = Math.max(rowCount, pinnedIds.length);

  function changeSearch(text: string): void {
    setSearchText(text);
    setPinnedIds(selectedIds);
  }

  return (
    <>
      <SearchField
        label="Search by name"
        value={searchText}
        onChangeText={changeSearch}
      />
      {search.error && <QueryFallback query={search} />}
      <View>
        {candidates.slice(0, shownCount).map((member) => {
          const isSelected = selectedIds.includes(member.id);
          return (
            <ListRow
              key={member.id}
              role="checkbox"
              aria-checked={isSelected}
              leading={<Avatar member={member} />}
              trailing={<CheckMark isChecked={isSelected} />}
              isDisabled={!isSelected && selectedIds.length >= maxCount}
              onPress={() =>
                onChange(
                  isSelected
                    ? selectedIds.filter((id) => id !== member.id)
                    : [...selectedIds, member.id],
                )
              }
            >
              <Text variant="name">{member.displayName}</Text>
              {member.state && (
                <Text variant="caption" color="textMuted">
                  {STATE_LABELS[member.state]}
                </Text>
              )}
            </ListRow>
          );
        })}
      </View>
      {candidates.length > shownCount && (
        <Button
          label="Show more"
          variant="plain"
          onPress={() => setRowCount(shownCount + ROWS_PER_STEP)}
        />
      )}
      <Text variant="caption" color="textMuted">
        You can invite up to {maxCount}, from among the people you can message:
        those who share two books with you.
      </Text>
    </>
  );
}
