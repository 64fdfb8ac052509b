import { useEffect, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Avatar } from '../../../ui/controls/avatar';
import { Cover } from '../../../ui/cover/cover';
import { Text } from '../../../ui/controls/text';
import { createStylesHook, SPACING } from '../../../ui/theme';
import { BOOK_RING_SIZE, BookRing } from './book-ring';

/** The art is laid out at this size, then scaled to the space available. */
const CANVAS = { width: 390, height: 400 };
const CENTER_Y = 264;
const MIN_HEIGHT = 180;
const INTRO_ROTATION_DEGREES = 40;
const INTRO_TIMING = { duration: 1600, easing: Easing.out(Easing.exp) };

const SHARED_BOOK = {
  title: 'Orlando',
  authors: ['Virginia Woolf'],
  coverUrl: null,
};
const LEFT_READER = { id: 'left', displayName: 'A B' };
const RIGHT_READER = { id: 'right', displayName: 'M K' };

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  canvas: { position: 'absolute', ...CANVAS, alignItems: 'center' },
  ring: { position: 'absolute', top: CENTER_Y - BOOK_RING_SIZE / 2 },
  center: { marginTop: CENTER_Y - 72, alignItems: 'center', gap: SPACING.md },
  readers: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  connector: { width: 12, height: 1.5, backgroundColor: colors.gold },
  goldFrame: {
    padding: 2,
    borderWidth: 2,
    borderRadius: 4,
    borderColor: colors.gold,
  },
}));

/** Two readers who meet through one book, inside a wheel. Decorative. */
export function WelcomeArt(): ReactNode {
  const styles = useStyles();
  const [scale, setScale] = useState(0);
  const rotation = useSharedValue(INTRO_ROTATION_DEGREES);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));
  useEffect(() => rotation.set(withTiming(0, INTRO_TIMING)), [rotation]);

  function updateScale({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(
      Math.min(layout.width / CANVAS.width, layout.height / CANVAS.height),
    );
  }

  return (
    <View aria-hidden onLayout={updateScale} style={styles.container}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <Animated.View style={[styles.ring, rotationStyle]}>
          <BookRing />
        </Animated.View>
        <View style={styles.center}>
          <View style={styles.readers}>
            <Avatar member={LEFT_READER} size={52} />
            <View style={styles.connector} />
            <View style={styles.goldFrame}>
              <Cover book={SHARED_BOOK} width={70} />
            </View>
            <View style={styles.connector} />
            <Avatar member={RIGHT_READER} size={52} />
          </View>
          <Text variant="quote" color="textMuted" allowFontScaling={false}>
            “You loved it too?”
          </Text>
        </View>
      </View>
    </View>
  );
}
