import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/controls/text';
import { createStylesHook, SPACING } from '../../../ui/theme';

const COLLAPSED_LINE_COUNT = 4;
/** A longer note starts collapsed, so that the book's actions stay in view. */
const MAX_SHORT_NOTE_LENGTH = 200;

const useStyles = createStylesHook((colors) => ({
  note: {
    gap: 2,
    paddingLeft: SPACING.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
  footer: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1, minWidth: 0 },
}));

function isLongNote(note: string): boolean {
  return (
    note.length > MAX_SHORT_NOTE_LENGTH ||
    note.split('\n').length > COLLAPSED_LINE_COUNT
  );
}

interface EntryNoteProps {
  note: string;
  /** Says who wrote the note, or who can see it. */
  caption: string;
}

export function EntryNote({ note, caption }: EntryNoteProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = isLongNote(note);
  const isCollapsed = isCollapsible && !isExpanded;
  return (
    <View style={styles.note}>
      <Text
        variant="quote"
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {note}
      </Text>
      <View style={styles.footer}>
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {caption}
        </Text>
        {isCollapsible && (
          <Button
            label={isExpanded ? 'Show less' : 'Show all'}
            variant="plain"
            isCompact
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
    </View>
  );
}
