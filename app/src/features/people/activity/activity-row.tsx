import type { ActivityLine } from '@book-lovers/core/activity/activity-line';
import { describeLine } from '@book-lovers/core/activity/describe-line';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import { FollowButton } from '../../../components/follow-button';
import { MemberRow } from '../../../components/member-row';
import type { StackParams } from '../../../shell/routes';
import { Text } from '../../../ui/controls/text';
import { Cover } from '../../../ui/cover/cover';
import { createStylesHook, FONTS, RADIUS, SPACING } from '../../../ui/theme';

const useStyles = createStylesHook((colors) => ({
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  sentence: { fontSize: 16, lineHeight: 23 },
  name: { fontFamily: FONTS.serifBold },
  title: { fontFamily: FONTS.serifItalic },
  plain: {},
  age: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  newDot: {
    width: 7,
    height: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.shelf,
  },
}));

type Destination = {
  [Name in keyof StackParams]: { name: Name; params?: StackParams[Name] };
}[keyof StackParams];

function getDestination(line: ActivityLine): Destination {
  const { members, books, groupId, messageId } = line;
  const bookId = books[0]?.id ?? '';
  const bookPage: Destination = {
    name: 'BookPage',
    params: { bookKey: bookId },
  };
  const memberWheel: Destination = {
    name: 'MemberWheel',
    params: { memberId: members[0]?.id ?? '' },
  };
  switch (line.kind) {
    case 'inviteeJoined':
      return members.length === 1 ? memberWheel : { name: 'Following' };
    case 'bookLoved':
    case 'bookReviewed':
      return bookPage;
    case 'followedStarted':
    case 'followedFinished':
      return books.length === 1 ? bookPage : memberWheel;
    case 'followedImported':
      return memberWheel;
    case 'bookStarted':
    case 'reply':
    case 'groupInvitation':
      return groupId
        ? { name: 'Group', params: { groupId, messageId } }
        : { name: 'Room', params: { bookId, messageId } };
    case 'noteHidden':
    case 'reviewHidden':
    case 'titleHidden':
      return { name: 'HouseRules' };
  }
}

function formatAge(occurredAt: string): string {
  const dayCount = differenceInCalendarDays(new Date(), occurredAt);
  if (dayCount > 1) {
    return `${dayCount} days ago`;
  }
  return dayCount === 1 ? 'Yesterday' : 'Today';
}

interface ActivityRowProps {
  line: ActivityLine;
  isNew: boolean;
}

export function ActivityRow({ line, isNew }: ActivityRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const spans = describeLine(line);
  const sentence = spans.map(({ text }) => text).join('');
  const age = formatAge(line.occurredAt);
  const { name, params } = getDestination(line);
  const [member = null] = line.members;
  const [book] = line.books;
  const isSoleInvitee =
    line.kind === 'inviteeJoined' && line.members.length === 1;

  return (
    <MemberRow
      member={member}
      label={`${sentence} ${age}${isNew ? ', new' : ''}`}
      action={member && isSoleInvitee && <FollowButton member={member} />}
      onPress={() => navigation.dispatch(CommonActions.navigate(name, params))}
    >
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="prose" style={styles.sentence}>
            {spans.map(({ text, role }, index) => (
              <NativeText key={index} style={styles[role]}>
                {text}
              </NativeText>
            ))}
          </Text>
          <View style={styles.age}>
            {isNew && <View style={styles.newDot} />}
            <Text variant="caption" color={isNew ? 'shelf' : 'textMuted'}>
              {age}
            </Text>
          </View>
        </View>
        {book && <Cover book={book} width={40} />}
      </View>
    </MemberRow>
  );
}
