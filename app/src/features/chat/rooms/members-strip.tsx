import { formatNumber } from '@book-lovers/core/text/format-count';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ApiOutputs } from '../../../data/api/api-client';
import { Text } from '../../../ui/controls/text';
import { createStylesHook, MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { AvatarLink } from '../timeline/avatar-link';

type Room = ApiOutputs['chat']['getRoom'];

const useStyles = createStylesHook((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  members: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
  },
  caption: { paddingHorizontal: SPACING.sm },
  trailing: { paddingLeft: SPACING.sm, paddingRight: SPACING.md },
}));

function Members({ otherMemberCount, otherMembers }: Room): ReactNode {
  const styles = useStyles();
  const unlistedCount = otherMemberCount - otherMembers.length;
  return (
    <>
      {otherMemberCount === 0 && (
        <Text variant="caption" color="textMuted" style={styles.caption}>
          No other readers yet
        </Text>
      )}
      {otherMembers.map((member) => (
        <AvatarLink key={member.id} member={member} />
      ))}
      {unlistedCount > 0 && (
        <Text variant="caption" color="textMuted" style={styles.caption}>
          +{formatNumber(unlistedCount)}
        </Text>
      )}
    </>
  );
}

interface MembersStripProps {
  /** The strip keeps its height while this loads. */
  room: Room | undefined;
  trailing: ReactNode;
}

export function MembersStrip({ room, trailing }: MembersStripProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.members}
      >
        {room && <Members {...room} />}
      </ScrollView>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}
