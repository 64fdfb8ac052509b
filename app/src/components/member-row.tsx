import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../ui/controls/avatar';
import { Touchable } from '../ui/controls/touchable';
import { createStylesHook, SPACING } from '../ui/theme';

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  link: {
    flexGrow: 1,
    flexBasis: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, gap: 2 },
}));

interface MemberRowProps {
  member: MemberSummary | null;
  /** For a screen reader. */
  label: string;
  onPress: () => void;
  /** A sibling of the pressable area: a screen reader cannot reach a nested button. */
  action: ReactNode;
  children: ReactNode;
}

/** A pressable row that starts with an avatar and can end with a button. */
export function MemberRow({
  member,
  label,
  onPress,
  action,
  children,
}: MemberRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={label}
        onPress={() => onPress()}
        style={styles.link}
      >
        <Avatar member={member} />
        <View style={styles.content}>{children}</View>
      </Touchable>
      {action}
    </View>
  );
}
