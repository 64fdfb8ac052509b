import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from '../controls/icon';
import { Text } from '../controls/text';
import { createStylesHook, RADIUS, SPACING } from '../theme';
import { useAnnouncement } from '../use-announcement';

const useStyles = createStylesHook((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  message: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.md,
    fontSize: 14,
    lineHeight: 19,
  },
}));

interface NoticeProps {
  message: string;
  tone?: 'info' | 'error';
  icon?: IconGlyph;
  /** A compact button at the trailing edge. */
  action?: ReactNode;
}

export function Notice({
  message,
  tone = 'info',
  icon,
  action,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  const isError = tone === 'error';
  const color = isError ? 'danger' : 'textMuted';
  useAnnouncement(isError ? message : null);

  return (
    <View style={styles.notice}>
      <Icon
        glyph={icon ?? (isError ? CircleAlert : Info)}
        size={18}
        color={color}
      />
      <Text
        role={isError ? 'alert' : 'status'}
        color={color}
        style={styles.message}
      >
        {message}
      </Text>
      {action}
    </View>
  );
}
