import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, SPACING } from '../../../ui/theme';
import { OfflineNotice } from '../../../components/offline-notice';

const useStyles = createStylesHook((colors) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));

interface ChatFooterProps {
  offlineDetail?: string;
  children: ReactNode;
}

/** The area under the messages: the composer, or the reason that there is none. */
export function ChatFooter({
  offlineDetail,
  children,
}: ChatFooterProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <OfflineNotice detail={offlineDetail} />
      {children}
    </View>
  );
}
