import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '../forms/form-scroll-view';
import { DetailHeader, TabHeader, type HeaderProps } from './screen-header';
import { useRefreshControl } from './use-refresh-control';
import { createStylesHook, SCREEN_MARGIN, SPACING } from '../theme';

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));

interface ScreenProps extends Partial<HeaderProps> {
  /** Scrolls, with margins and gaps. Otherwise the children fill the screen. */
  isScrollable?: boolean;
  /** Lets a scrollable screen be pulled to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** False keeps the layout fixed when a keyboard opens, also in a sheet. */
  shouldAvoidKeyboard?: boolean;
  /** Pinned above the home indicator and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance and, with a title, a header. */
export function Screen({
  title,
  isScrollable,
  onRefresh,
  shouldAvoidKeyboard = true,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = isTab ? 0 : insets.bottom;
  const Header = isTab ? TabHeader : DetailHeader;

  return (
    <KeyboardAvoidingView
      enabled={shouldAvoidKeyboard}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View
        style={[
          styles.body,
          { paddingTop: insets.top, paddingBottom: bottomInset },
        ]}
      >
        {title !== undefined && <Header title={title} {...headerProps} />}
        {isScrollable ? (
          <FormScrollView
            isTabContent={isTab}
            refreshControl={refreshControl}
            contentContainerStyle={styles.scrollContent}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
