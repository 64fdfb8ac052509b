import type { StoredBook } from '@book-lovers/core/books/book';
import type { Suggestion } from '@book-lovers/core/discovery/suggestion';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReasonText } from '../../../components/reason-text';
import { useOpenBookPage } from '../../../components/use-open-book-page';
import { formatSeries } from '../../../components/wheel-labels';
import { useDevices } from '../../../devices/devices-context';
import { useSubmitChange } from '../../../state/wheel/use-submit-change';
import { useFindEntry, useWheel } from '../../../state/wheel/use-wheel';
import { Avatar } from '../../../ui/controls/avatar';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/controls/text';
import { Touchable } from '../../../ui/controls/touchable';
import { Cover } from '../../../ui/cover/cover';
import { createStylesHook, MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { describeReason } from './describe-reason';
import { useDismissal } from './use-suggestions';

const useStyles = createStylesHook((colors) => ({
  row: {
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  book: { flexDirection: 'row', gap: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xs },
  footer: { flexDirection: 'row' },
  actions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  avatar: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));

export function NewBookActions({ book }: { book: StoredBook }): ReactNode {
  const { createUuid } = useDevices();
  const submitChange = useSubmitChange();
  const { dismissBook, isDismissing } = useDismissal(book);

  function addToPile(): void {
    void submitChange(
      { type: 'addBook', entryId: createUuid(), book, state: 'pile' },
      { confirmation: 'Added to the end of your pile' },
    );
  }

  return (
    <>
      <Button
        label="Add to my pile"
        accessibilityLabel={`Add to my pile: ${book.title}`}
        variant="secondary"
        isCompact
        onPress={addToPile}
      />
      <Button
        label="Not for me"
        accessibilityLabel={`Not for me: ${book.title}`}
        variant="plain"
        isCompact
        isDisabled={isDismissing}
        onPress={dismissBook}
      />
    </>
  );
}

export function PileBookActions({ book }: { book: StoredBook }): ReactNode {
  const submitChange = useSubmitChange();
  const entry = useFindEntry()(book);
  const isFirst = useWheel().pile[0]?.id === entry?.id;
  const label = isFirst ? 'First on your pile' : 'Read next';

  return (
    entry && (
      <Button
        label={label}
        accessibilityLabel={`${label}: ${book.title}`}
        variant="secondary"
        isCompact
        isDisabled={isFirst}
        onPress={() =>
          void submitChange(
            { type: 'reorderPile', entryId: entry.id, direction: 'front' },
            { confirmation: 'Moved to the front of your pile' },
          )
        }
      />
    )
  );
}

interface SuggestionRowProps {
  suggestion: Suggestion;
  actions: ReactNode;
}

export function SuggestionRow({
  suggestion: { book, reason },
  actions,
}: SuggestionRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const openBookPage = useOpenBookPage();
  const byline = [book.authors.join(', '), formatSeries(book)].filter(Boolean);
  const closestMember = reason.kind === 'readers' && reason.members[0];

  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        onPress={() => openBookPage(book)}
        style={styles.book}
      >
        <Cover book={book} width={64} />
        <View style={styles.texts}>
          <Text variant="name" numberOfLines={3}>
            {book.title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {byline.join(' · ')}
          </Text>
          <ReasonText {...describeReason(reason)} />
        </View>
      </Touchable>
      <View style={styles.footer}>
        <View style={styles.actions}>{actions}</View>
        {closestMember && (
          <Touchable
            aria-label={`Open ${closestMember.displayName}'s wheel`}
            onPress={() =>
              navigation.navigate('MemberWheel', { memberId: closestMember.id })
            }
            style={styles.avatar}
          >
            <Avatar member={closestMember} size={32} />
          </Touchable>
        )}
      </View>
    </View>
  );
}
