import {
  getScheduledPercent,
  type ReadingGroup,
} from '@book-lovers/core/chat/reading-group';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatSchedule } from '../../../components/book-groups';
import { BookRow } from '../../../components/book-row';
import { QueryFallback } from '../../../components/query-fallback';
import { Stars } from '../../../components/stars';
import { useTRPC } from '../../../state/connection/trpc';
import { useSession } from '../../../state/session/session-provider';
import { useSubmitChange } from '../../../state/wheel/use-submit-change';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/controls/text';
import { Sheet } from '../../../ui/overlays/sheet';
import { createStylesHook, MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { ProgressButton } from '../timeline/progress-button';
import { useToday } from '../timeline/use-today';
import { ProgressLine } from './progress-line';

const useStyles = createStylesHook((colors) => ({
  panel: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  status: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  schedule: { flex: 1 },
  ratings: { gap: SPACING.lg },
  rating: { maxWidth: 110 },
}));

function NextBookSheet({
  group,
  onClose,
}: {
  group: ReadingGroup;
  onClose: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const { memberId } = useSession();
  const nextBooks = useQuery(
    useTRPC().chat.listNextBooks.queryOptions({ groupId: group.id }),
  );

  function startGroup(bookId?: string): void {
    onClose();
    const inviteeIds = group.members
      .map(({ id }) => id)
      .filter((id) => id !== memberId);
    navigation.navigate('NewGroup', { bookId, inviteeIds });
  }

  return (
    <Sheet
      title="What next?"
      onClose={onClose}
      footer={
        <Button
          label="Choose another book"
          variant="secondary"
          onPress={() => startGroup()}
        />
      }
    >
      {!nextBooks.data && <QueryFallback query={nextBooks} />}
      {nextBooks.data?.length === 0 && (
        <Text color="textMuted">Your piles have no book in common yet.</Text>
      )}
      <View>
        {nextBooks.data?.map(({ book, memberCount }) => (
          <BookRow
            key={book.id}
            book={book}
            onPress={() => startGroup(book.id)}
          >
            <Text variant="caption" color="pile">
              {memberCount === group.members.length
                ? "On everyone's pile"
                : `On ${memberCount} of your piles`}
            </Text>
          </BookRow>
        ))}
      </View>
    </Sheet>
  );
}

/** Everyone's stars, and the way to the next book. */
function GroupVerdict({ group }: { group: ReadingGroup }): ReactNode {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.status}>
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.ratings}
      >
        {group.members.every(({ rating }) => rating === null) && (
          <Text variant="caption" color="textMuted">
            No stars yet
          </Text>
        )}
        {group.members.map(
          ({ id, displayName, rating }) =>
            rating !== null && (
              <View key={id} style={styles.rating}>
                <Text variant="caption" numberOfLines={1}>
                  {displayName}
                </Text>
                <Stars rating={rating} size={12} />
              </View>
            ),
        )}
      </ScrollView>
      <Button
        label="Next book"
        variant="secondary"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NextBookSheet group={group} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

function OwnProgress({ entry }: { entry: WheelEntry }): ReactNode {
  const submitChange = useSubmitChange();
  switch (entry.state) {
    case 'reading':
      return (
        <ProgressButton
          entry={entry}
          description="The group sees this. Messages from further on unfold as you get there."
        />
      );
    case 'pile':
    case 'stopped':
      return (
        <Button
          label="Start reading"
          variant="secondary"
          isCompact
          onPress={() =>
            void submitChange({ type: 'startReading', entryId: entry.id })
          }
        />
      );
    case 'shelf':
      return null;
  }
}

interface GroupProgressProps {
  group: ReadingGroup;
  entry: WheelEntry | undefined;
  onOpenDetails: () => void;
}

export function GroupProgress({
  group,
  entry,
  onOpenDetails,
}: GroupProgressProps): ReactNode {
  const styles = useStyles();
  const scheduledPercent = getScheduledPercent(group.schedule, useToday());
  return (
    <View style={styles.panel}>
      <ProgressLine
        members={group.members}
        scheduledPercent={scheduledPercent}
        onPress={onOpenDetails}
      />
      {entry?.state !== 'shelf' && (
        <View style={styles.status}>
          <Text variant="caption" color="pile" style={styles.schedule}>
            {scheduledPercent === null
              ? (formatSchedule(group.schedule) ?? 'At your own pace')
              : `Schedule: ${scheduledPercent}% by today`}
          </Text>
          {entry && <OwnProgress entry={entry} />}
        </View>
      )}
      {group.isDone && <GroupVerdict group={group} />}
    </View>
  );
}
