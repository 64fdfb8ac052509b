import type { Book } from '@book-lovers/core/books/book';
import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type LayoutRectangle,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cover } from '../../../ui/cover/cover';
import { Overlay } from '../../../ui/overlays/overlay';
import { createStylesHook, SPACING } from '../../../ui/theme';
import { BackCover } from './back-cover';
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

interface FlipCardProps {
  book: Book;
  /** The tapped cover, in window coordinates. */
  originRect?: LayoutRectangle;
  /** True while a sheet is open over the card. */
  isCovered?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Turns a cover round into its back, which shows `children`. Open while mounted. */
export function FlipCard({
  book,
  originRect,
  isCovered,
  onClose,
  children,
}: FlipCardProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { coverRect, closeCard, ...flip } = useFlipAnimation(
    originRect,
    onClose,
  );
  const safeAreaStyle = {
    paddingTop: insets.top + SPACING.md,
    paddingBottom: insets.bottom + SPACING.md,
  };
  const coverPosition = { left: coverRect.x, top: coverRect.y };

  return (
    <Overlay
      label={book.title}
      isCovered={isCovered}
      onRequestClose={closeCard}
    >
      <View style={[styles.container, safeAreaStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, flip.backdropStyle]}>
          <Pressable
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
          <BackCover book={book} onClose={closeCard}>
            {children}
          </BackCover>
        </Animated.View>
        <Animated.View style={[styles.front, coverPosition, flip.frontStyle]}>
          <Cover book={book} width={coverRect.width} />
        </Animated.View>
      </View>
    </Overlay>
  );
}
