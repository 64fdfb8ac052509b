import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { selectByHash } from '../select-by-hash';
import { FONTS, LIGHT_COLORS } from '../theme';

const PLATE_COLORS = [
  '#2F5D62',
  '#7A3B2E',
  '#3F4A75',
  '#56632F',
  '#6B3F5F',
  '#7A5420',
  '#34503F',
  '#8A3B46',
] as const;
const INK_COLOR = LIGHT_COLORS.background;

/** Keeps Arabic initials from joining into a word. */
const ZERO_WIDTH_NON_JOINER = '\u200C';

/** A frame with notched corners, in a 40 by 44 view box. */
const FRAME_PATH =
  'M8 3H32a5 5 0 0 0 5 5V36a5 5 0 0 0-5 5H8a5 5 0 0 0-5-5V8a5 5 0 0 0 5-5Z';

const styles = StyleSheet.create({
  plate: { alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute' },
  initials: { fontFamily: FONTS.serifItalic, color: INK_COLOR },
});

function getInitials(displayName: string): string[] {
  const initials = displayName
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '')
    .filter((initial, index) => index === 0 || /\p{L}/u.test(initial));
  return initials.slice(0, 2);
}

interface AvatarProps {
  /** Null for a former member. */
  member: { id: string; displayName: string } | null;
  size?: number;
}

/** A bookplate with initials. Decorative: show the name beside it or label its control. */
export function Avatar({ member, size = 44 }: AvatarProps): ReactNode {
  const width = (size * 40) / 44;
  const initials = member ? getInitials(member.displayName) : ['–'];
  const plateStyle = {
    width,
    height: size,
    borderRadius: size * 0.14,
    backgroundColor: member
      ? selectByHash(PLATE_COLORS, member.id)
      : LIGHT_COLORS.textMuted,
  };
  const fontSize = size * (initials.length === 1 ? 0.48 : 0.36);
  return (
    <View aria-hidden style={[styles.plate, plateStyle]}>
      <Svg width={width} height={size} viewBox="0 0 40 44" style={styles.frame}>
        <Path
          d={FRAME_PATH}
          fill="none"
          stroke={INK_COLOR}
          strokeOpacity={0.55}
        />
      </Svg>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize }]}>
        {initials.join(ZERO_WIDTH_NON_JOINER).toUpperCase()}
      </Text>
    </View>
  );
}
