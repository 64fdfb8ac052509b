import { formatSharedCount } from '../../people/matches/match-labels';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../../ui/controls/avatar';
import { Icon } from '../../../ui/controls/icon';
import { Sheet } from '../../../ui/overlays/sheet';
import { Text } from '../../../ui/controls/text';
import { createStylesHook, SCREEN_MARGIN, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/controls/touchable';
import { CommonBooks } from '../../people/matches/common-books';
import type { MemberWheelData } from './member-contents';

/** Leaves room for the wheel. The sheet repeats this text at any size. */
const MAX_FONT_SCALE = 1.3;
const MIN_TALL_WINDOW_HEIGHT = 760;

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1 },
  bio: { fontSize: 14, lineHeight: 19 },
}));

interface MemberSummaryRowProps {
  data: MemberWheelData;
  onSuggest?: (draft: string) => void;
}

/** The bio and the shared count. Opens the full bio and the books in common. */
export function MemberSummaryRow({
  data,
  onSuggest,
}: MemberSummaryRowProps): ReactNode {
  const { member, sharedBookIds } = data;
  const styles = useStyles();
  const isShortWindow = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function suggestBook(draft: string): void {
    setIsSheetOpen(false);
    onSuggest?.(draft);
  }

  return (
    <>
      <Touchable
        accessibilityHint="Shows the books you have in common"
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      >
        <Avatar member={member} size={40} />
        <View style={styles.texts}>
          {member.bio ? (
            <Text
              variant="quote"
              numberOfLines={isShortWindow ? 1 : 2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.bio}
            >
              {member.bio}
            </Text>
          ) : null}
          <Text
            variant="label"
            color="pile"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatSharedCount(sharedBookIds.length)}
          </Text>
        </View>
        <Icon glyph={ChevronRight} size={18} color="textMuted" />
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title={`You and ${member.displayName}`}
          onClose={() => setIsSheetOpen(false)}
        >
          {member.bio ? <Text variant="quote">{member.bio}</Text> : null}
          <CommonBooks
            memberId={member.id}
            onSuggest={onSuggest && suggestBook}
          />
        </Sheet>
      )}
    </>
  );
}
