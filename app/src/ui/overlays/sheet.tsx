import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '../forms/form-scroll-view';
import { IconButton } from '../controls/icon-button';
import { Overlay } from './overlay';
import { Text } from '../controls/text';
import {
  createStylesHook,
  MAX_CONTENT_WIDTH,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '../theme';
import { GuardedPressable } from '../controls/touchable';
import { useSheetMotion } from './use-sheet-motion';

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.lg,
  },
  dragHandle: {
    position: 'absolute',
    top: 7,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -18,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  // In a browser, the default minimum is the width of the longest word.
  title: { flex: 1, minWidth: 0 },
  scrollView: { flexGrow: 0 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
}));

export interface SheetProps {
  title: string;
  /** Called by the close button, the backdrop, a drag, Android's Back and Escape. */
  onClose: () => void;
  /** Stays in view while the children scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { offsetY, dragGesture, measurePanel } = useSheetMotion(onClose);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));

  const safeAreaStyle = {
    marginTop: insets.top + SPACING.xl,
    paddingBottom: insets.bottom + SPACING.md,
  };
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.backdrop}
      >
        <GuardedPressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onLayout={measurePanel}
          style={[styles.panel, safeAreaStyle, slideStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.dragHandle} />
              <Text
                role="heading"
                variant="heading"
                numberOfLines={3}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton
                label="Close"
                icon={X}
                color="textMuted"
                onPress={onClose}
              />
            </View>
          </GestureDetector>
          <FormScrollView
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {children}
          </FormScrollView>
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
