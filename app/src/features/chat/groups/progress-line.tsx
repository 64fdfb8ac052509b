import { WHOLE_BOOK_PERCENT } from '@book-lovers/core/chat/message';
import type { GroupMember } from '@book-lovers/core/chat/reading-group';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../ui/controls/avatar';
import { Touchable } from '../../../ui/controls/touchable';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS } from '../../../ui/theme';
import { spreadPositions } from './spread-positions';

const AVATAR_SIZE = 28;
const DOT_SIZE = 10;
const TRACK_HEIGHT = 4;
/** Twelve avatars fit on the line. */
const AVATAR_GAP_PERCENT = 9;

const useStyles = createStylesHook((colors) => ({
  line: { minHeight: MIN_TOUCH_SIZE, marginHorizontal: AVATAR_SIZE / 2 },
  avatar: {
    position: 'absolute',
    width: AVATAR_SIZE,
    alignItems: 'center',
    marginLeft: -AVATAR_SIZE / 2,
  },
  track: {
    height: TRACK_HEIGHT,
    marginTop: AVATAR_SIZE + 9,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  scheduled: {
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.pile,
  },
  tick: {
    position: 'absolute',
    width: 2,
    height: 16,
    marginLeft: -1,
    backgroundColor: colors.pile,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.background,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.shelf,
  },
}));

export function formatMemberProgress({ progressPercent }: GroupMember): string {
  switch (progressPercent) {
    case null:
      return 'Progress not shown';
    case 0:
      return 'At the start';
    case WHOLE_BOOK_PERCENT:
      return 'Finished';
    default:
      return `${progressPercent}%`;
  }
}

interface ProgressLineProps {
  members: GroupMember[];
  scheduledPercent: number | null;
  onPress: () => void;
}

/** The book as a line: a dot for each member, and a mark for today's schedule. */
export function ProgressLine({
  members,
  scheduledPercent,
  onPress,
}: ProgressLineProps): ReactNode {
  const styles = useStyles();
  const readers = members
    .flatMap((member) =>
      member.progressPercent === null
        ? []
        : { member, percent: member.progressPercent },
    )
    .sort((left, right) => left.percent - right.percent);
  const avatarPercents = spreadPositions(
    readers.map(({ percent }) => percent),
    AVATAR_GAP_PERCENT,
    WHOLE_BOOK_PERCENT,
  );
  const summary = members
    .map((member) => `${member.displayName}: ${formatMemberProgress(member)}`)
    .join(', ');

  return (
    <Touchable
      aria-label={`Everyone's progress. ${summary}`}
      onPress={onPress}
      style={styles.line}
    >
      {readers.map(({ member }, index) => (
        <View
          key={member.id}
          style={[styles.avatar, { left: `${avatarPercents[index] ?? 0}%` }]}
        >
          <Avatar member={member} size={AVATAR_SIZE} />
        </View>
      ))}
      <View style={styles.track}>
        {scheduledPercent !== null && (
          <>
            <View
              style={[styles.scheduled, { width: `${scheduledPercent}%` }]}
            />
            <View style={[styles.tick, { left: `${scheduledPercent}%` }]} />
          </>
        )}
        {readers.map(({ member, percent }) => (
          <View key={member.id} style={[styles.dot, { left: `${percent}%` }]} />
        ))}
      </View>
    </Touchable>
  );
}
