import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { playHapticTick } from '../devices/haptics';
import { Touchable } from '../ui/controls/touchable';
import { MIN_TOUCH_SIZE, useColors } from '../ui/theme';
import { formatRating } from './wheel-labels';

const STAR_NUMBERS = [1, 2, 3, 4, 5];
/** In a 24 by 24 view box. */
const STAR_PATH =
  'M12 1.8l3.1 6.6 7.2.9-5.3 5 1.4 7.2L12 18l-6.4 3.5L7 14.3l-5.3-5 7.2-.9z';
const INPUT_STAR_SIZE = 28;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  input: { flexDirection: 'row', alignSelf: 'center' },
  fill: { position: 'absolute', overflow: 'hidden' },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

interface StarProps {
  /** Clamped to the range from 0 to 1. */
  fraction: number;
  size: number;
}

function Star({ fraction, size }: StarProps): ReactNode {
  const colors = useColors();
  const isPartial = fraction > 0 && fraction < 1;

  function renderShape(isFilled: boolean): ReactNode {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={STAR_PATH}
          fill={isFilled ? colors.shelf : 'none'}
          stroke={fraction > 0 ? colors.shelf : colors.outline}
          strokeWidth={1.3}
          strokeLinejoin="round"
        />
      </Svg>
    );
  }

  return (
    <View aria-hidden>
      {renderShape(fraction >= 1)}
      {isPartial && (
        <View style={[styles.fill, { width: size * fraction }]}>
          <View style={{ width: size }}>{renderShape(true)}</View>
        </View>
      )}
    </View>
  );
}

interface StarsProps {
  rating: number;
  size?: number;
}

export function Stars({ rating, size = 14 }: StarsProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={formatRating(rating)}
      style={styles.row}
    >
      {STAR_NUMBERS.map((starNumber) => (
        <Star key={starNumber} fraction={rating - starNumber + 1} size={size} />
      ))}
    </View>
  );
}

/** Repeated presses of one star give the whole star, its half, then no rating. */
function getNextRating(
  rating: number | null,
  starNumber: number,
): number | null {
  const halfRating = starNumber - 0.5;
  if (rating === starNumber) {
    return halfRating;
  }
  return rating === halfRating ? null : starNumber;
}

interface StarsInputProps {
  value: number | null;
  onChange: (rating: number | null) => void;
}

/** Half a star is too narrow a touch target, so a second press sets the half. */
export function StarsInput({ value, onChange }: StarsInputProps): ReactNode {
  const valueText = value === null ? 'none' : formatRating(value);
  return (
    <View
      role="group"
      aria-label={`Your rating: ${valueText}`}
      style={styles.input}
    >
      {STAR_NUMBERS.map((starNumber) => {
        const nextRating = getNextRating(value, starNumber);
        const effect =
          nextRating === null
            ? 'Clears it'
            : `Gives ${formatRating(nextRating)}`;
        return (
          <Touchable
            key={starNumber}
            aria-label={formatRating(starNumber)}
            accessibilityHint={`Your rating is ${valueText}. ${effect}.`}
            onPress={() => {
              playHapticTick();
              onChange(nextRating);
            }}
            style={styles.button}
          >
            <Star
              fraction={(value ?? 0) - starNumber + 1}
              size={INPUT_STAR_SIZE}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
