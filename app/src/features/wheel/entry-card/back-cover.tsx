import type { Book } from '@book-lovers/core/books/book';
import { formatCount } from '@book-lovers/core/text/format-count';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { formatSeries } from '../../../components/wheel-labels';
import { Text } from '../../../ui/controls/text';
import { Touchable } from '../../../ui/controls/touchable';
import { WheelGlyph } from '../../../ui/controls/wheel-glyph';
import { getCoverDesign } from '../../../ui/cover/cover-design';
import { createStylesHook, MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { formatYear } from '../../books/add-book/format-year';
import { ActionRow, type EntryAction } from './action-row';
import { Barcode } from './barcode';

/** A longer title is set smaller, which leaves room for the actions. */
const MAX_LARGE_TITLE_LENGTH = 22;

const useStyles = createStylesHook((colors) => ({
  cloth: {
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.16)',
    borderRadius: 3,
    borderTopLeftRadius: 9,
    borderBottomLeftRadius: 9,
  },
  hinge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: 12,
    borderLeftWidth: 3,
    borderRightWidth: 3,
    borderColor: 'rgba(0, 0, 0, 0.2)',
    backgroundColor: 'rgba(255, 255, 255, 0.07)',
  },
  scrollView: { flexGrow: 0 },
  board: {
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  titles: { gap: 2, paddingTop: 22, paddingBottom: SPACING.md },
  title: { paddingHorizontal: SPACING.xxl },
  series: { paddingHorizontal: SPACING.xl },
  closeButton: {
    position: 'absolute',
    right: SPACING.md,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plate: { padding: 5, borderRadius: 2, backgroundColor: colors.surface },
  plateContent: {
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingTop: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  moreButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
  },
  imprint: { flexGrow: 1, fontSize: 12, lineHeight: 16 },
}));

interface TitlesProps {
  book: Book;
  color: string;
  onPress?: () => void;
}

function Titles({ book, color, onPress }: TitlesProps): ReactNode {
  const styles = useStyles();
  const series = formatSeries(book);
  const lines = (
    <>
      <Text
        role="heading"
        variant={
          book.title.length > MAX_LARGE_TITLE_LENGTH ? 'name' : 'heading'
        }
        align="center"
        numberOfLines={4}
        style={[styles.title, { color }]}
      >
        {book.title}
        {onPress && '\u00A0›'}
      </Text>
      {series !== null && (
        <Text
          variant="caption"
          align="center"
          numberOfLines={2}
          style={[styles.series, { color }]}
        >
          {series}
        </Text>
      )}
      {book.authors.length > 0 && (
        <Text
          variant="quote"
          align="center"
          numberOfLines={2}
          style={{ color }}
        >
          {book.authors.join(', ')}
        </Text>
      )}
    </>
  );
  return onPress ? (
    <Touchable
      role="link"
      accessibilityHint="Opens this book's page"
      onPress={onPress}
      style={styles.titles}
    >
      {lines}
    </Touchable>
  ) : (
    <View style={styles.titles}>{lines}</View>
  );
}

export interface BackCoverProps {
  book: Book;
  /** Shown in a row on the cloth, beneath the plate. */
  actions?: EntryAction[];
  onShowMore?: () => void;
  onOpenBookPage?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A cloth board with the title, a paper plate for `children`, and the imprint. */
export function BackCover({
  book,
  actions,
  onShowMore,
  onOpenBookPage,
  onClose,
  children,
}: BackCoverProps): ReactNode {
  const styles = useStyles();
  const { cloth, ink } = getCoverDesign(book).palette;
  const imprint = [
    book.year !== null && formatYear(book.year),
    book.pageCount !== null && formatCount(book.pageCount, 'page'),
  ].filter(Boolean);

  return (
    <View style={[styles.cloth, { backgroundColor: cloth }]}>
      <View style={styles.hinge} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.board}
      >
        <Titles book={book} color={ink} onPress={onOpenBookPage} />
        <Touchable
          aria-label="Close"
          onPress={onClose}
          style={styles.closeButton}
        >
          <X aria-hidden size={20} color={ink} strokeWidth={1.5} />
        </Touchable>
        <View style={styles.plate}>
          <View style={styles.plateContent}>{children}</View>
        </View>
        {actions && <ActionRow actions={actions} color={ink} />}
        <View style={styles.footer}>
          {onShowMore && (
            <Touchable onPress={onShowMore} style={styles.moreButton}>
              <Ellipsis aria-hidden size={20} color={ink} strokeWidth={1.75} />
              <Text variant="label" style={{ color: ink }}>
                More
              </Text>
            </Touchable>
          )}
          <Text
            variant="quote"
            align="right"
            style={[styles.imprint, { color: ink }]}
          >
            {imprint.join('\n')}
          </Text>
          {book.isbn13 === null ? (
            <View aria-hidden>
              <WheelGlyph size={30} color={ink} strokeWidth={1.25} />
            </View>
          ) : (
            <Barcode isbn13={book.isbn13} />
          )}
        </View>
      </ScrollView>
    </View>
  );
}
