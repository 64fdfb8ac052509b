import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/controls/text';
import { createStylesHook, SPACING } from '../../../ui/theme';

const useStyles = createStylesHook((colors) => ({
  outerFrame: {
    padding: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.shelf,
    borderRadius: SPACING.xs,
    backgroundColor: colors.surface,
  },
  innerFrame: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
    borderWidth: 1,
    borderColor: colors.shelf,
  },
  code: { letterSpacing: 4 },
}));

interface InviteCardProps {
  inviteCode: string;
  children: ReactNode;
}

/** The frame of an invitation, for both its sender and its recipient. */
export function InviteCard({
  inviteCode,
  children,
}: InviteCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.outerFrame}>
      <View style={styles.innerFrame}>
        <Text variant="overline" color="shelf" align="center">
          Book Lovers Social
        </Text>
        {children}
        <View>
          <Text variant="caption" color="textMuted" align="center">
            Invite code
          </Text>
          <Text selectable variant="heading" align="center" style={styles.code}>
            {inviteCode}
          </Text>
        </View>
      </View>
    </View>
  );
}
