import type { Book } from '@book-lovers/core/books/book';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { getCoverDesign } from '../../../ui/cover/cover-design';
import { Text } from '../../../ui/controls/text';
import { createStylesHook, MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/controls/touchable';

/** A longer title is set smaller, which leaves room for the actions. */
const MAX_LARGE_TITLE_LENGTH = 36;

const useStyles = createStylesHook((colors) => ({
  cloth: {
    flexShrink: 1,
    padding: SPACING.sm,
    paddingRight: SPACING.lg,
    borderRadius: 4,
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
  },
  hinge: { position: 'absolute', top: 0, bottom: 0, right: 7, width: 3 },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  titles: {
    flex: 1,
    gap: 2,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingRight: 0,
  },
  closeButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  panel: { flexGrow: 0, borderRadius: 4, backgroundColor: colors.surface },
  panelContent: { gap: SPACING.md, padding: SPACING.lg },
}));

interface BackCoverProps {
  book: Book;
  onClose: () => void;
  children: ReactNode;
}

/** The title on the cover's cloth colour, above a scrolling panel. */
export function BackCover({
  book,
  onClose,
  children,
}: BackCoverProps): ReactNode {
  const styles = useStyles();
  const { cloth, shade, ink } = getCoverDesign(book).palette;
  return (
    <View style={[styles.cloth, { backgroundColor: cloth }]}>
      <View style={[styles.hinge, { backgroundColor: shade }]} />
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={
              book.title.length > MAX_LARGE_TITLE_LENGTH ? 'name' : 'heading'
            }
            numberOfLines={3}
            style={{ color: ink }}
          >
            {book.title}
          </Text>
          {book.authors.length > 0 && (
            <Text variant="quote" numberOfLines={2} style={{ color: ink }}>
              {book.authors.join(', ')}
            </Text>
          )}
        </View>
        <Touchable
          aria-label="Close"
          onPress={onClose}
          style={styles.closeButton}
        >
          <X aria-hidden size={22} color={ink} strokeWidth={1.75} />
        </Touchable>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.panel}
        contentContainerStyle={styles.panelContent}
      >
        {children}
      </ScrollView>
    </View>
  );
}
