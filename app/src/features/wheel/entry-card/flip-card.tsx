import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  hasBookPage,
  useOpenBookPage,
} from '../../../components/use-open-book-page';
import { GuardedPressable } from '../../../ui/controls/touchable';
import { Cover } from '../../../ui/cover/cover';
import { Overlay } from '../../../ui/overlays/overlay';
import { createStylesHook, SPACING } from '../../../ui/theme';
import { BackCover, type BackCoverProps } from './back-cover';
import { useFlipAnimation } from './use-flip-animation';

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  card: { flexShrink: 1, width: '100%', maxWidth: 354 },
  front: { position: 'absolute', pointerEvents: 'none' },
}));

interface FlipCardProps extends Omit<BackCoverProps, 'onOpenBookPage'> {
  /** The tapped cover, in window coordinates. */
  originRect?: LayoutRectangle;
  /** True while a sheet is open over the card. */
  isCovered?: boolean;
}

/** Turns a cover round into its back, which shows `children`. Open while mounted. */
export function FlipCard({
  book,
  originRect,
  isCovered,
  onClose,
  ...backCoverProps
}: FlipCardProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openBookPage = useOpenBookPage();
  const { coverRect, closeCard, ...flip } = useFlipAnimation(
    originRect,
    onClose,
  );
  const safeAreaStyle = {
    paddingTop: insets.top + SPACING.md,
    paddingBottom: insets.bottom + SPACING.md,
  };
  const coverPosition = { left: coverRect.x, top: coverRect.y };

  function leaveForBookPage(): void {
    onClose();
    openBookPage(book);
  }

  return (
    <Overlay
      label={book.title}
      isCovered={isCovered}
      onRequestClose={closeCard}
    >
      <View style={[styles.container, safeAreaStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, flip.backdropStyle]}>
          <GuardedPressable
            aria-hidden
            tabIndex={-1}
            onPress={closeCard}
            style={styles.backdrop}
          />
        </Animated.View>
        <Animated.View
          onLayout={flip.handleCardLayout}
          style={[styles.card, flip.backStyle]}
        >
          <BackCover
            {...backCoverProps}
            book={book}
            onOpenBookPage={hasBookPage(book) ? leaveForBookPage : undefined}
            onClose={closeCard}
          />
        </Animated.View>
        <Animated.View style={[styles.front, coverPosition, flip.frontStyle]}>
          <Cover book={book} width={coverRect.width} />
        </Animated.View>
      </View>
    </Overlay>
  );
}
