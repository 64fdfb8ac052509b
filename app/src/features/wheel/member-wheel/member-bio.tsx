import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FollowButton } from '../../../components/follow-button';
import { Avatar } from '../../../ui/controls/avatar';
import { Text } from '../../../ui/controls/text';
import { Touchable } from '../../../ui/controls/touchable';
import { Sheet } from '../../../ui/overlays/sheet';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { formatSharedCount } from '../../people/matches/match-labels';
import type { WheelPreview } from './use-member-contents';

/** Leaves room for the wheel. The sheet repeats the bio at any size. */
const MAX_COMPACT_FONT_SCALE = 1.3;

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: {
    flexGrow: 1,
    flexBasis: '33%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  bio: { fontSize: 14, lineHeight: 19 },
});

/** The avatar, the start of the bio and Follow. A tap shows the whole bio. */
export function MemberBio({ preview }: { preview: WheelPreview }): ReactNode {
  const { member, hasCommonBooks } = preview;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const caption = !hasCommonBooks && (
    <Text
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {formatSharedCount(0)}
    </Text>
  );

  return (
    <View style={styles.row}>
      <Avatar member={member} />
      {member.bio ? (
        <Touchable
          accessibilityHint="Shows the whole bio"
          onPress={() => setIsSheetOpen(true)}
          style={styles.texts}
        >
          <Text
            variant="quote"
            numberOfLines={hasCommonBooks ? 4 : 1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.bio}
          >
            {member.bio}
          </Text>
          {caption}
        </Touchable>
      ) : (
        <View style={styles.texts}>{caption}</View>
      )}
      <FollowButton member={member} />
      {isSheetOpen && (
        <Sheet title={member.displayName} onClose={() => setIsSheetOpen(false)}>
          <Text variant="quote">{member.bio}</Text>
        </Sheet>
      )}
    </View>
  );
}
