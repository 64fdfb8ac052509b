import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { selectByHash } from './select-by-hash';
import { FONTS, LIGHT_COLORS } from './theme';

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

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: `${INK_COLOR}80`,
  },
  initials: { fontFamily: FONTS.serifBold, color: INK_COLOR },
});

function getInitials(displayName: string): string {
  const initials = displayName
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '')
    .filter((initial, index) => index === 0 || /\p{L}/u.test(initial));
  return initials.slice(0, 2).join('').toUpperCase();
}

interface AvatarProps {
  /** Null for a former member. */
  member: { id: string; displayName: string } | null;
  size?: number;
}

/** An arched bookplate with initials. Decorative: show the name beside it or label its control. */
export function Avatar({ member, size = 44 }: AvatarProps): ReactNode {
  const archStyle = {
    borderRadius: size * 0.08,
    borderTopLeftRadius: size / 2,
    borderTopRightRadius: size / 2,
  };
  const plateStyle = {
    width: size * 0.88,
    height: size,
    padding: Math.max(2, size * 0.06),
    backgroundColor: member
      ? selectByHash(PLATE_COLORS, member.id)
      : LIGHT_COLORS.textMuted,
  };
  return (
    <View aria-hidden style={[archStyle, plateStyle]}>
      <View style={[archStyle, styles.frame]}>
        <Text
          allowFontScaling={false}
          style={[
            styles.initials,
            { fontSize: size * 0.31, marginTop: size * 0.06 },
          ]}
        >
          {member ? getInitials(member.displayName) : '–'}
        </Text>
      </View>
    </View>
  );
}
