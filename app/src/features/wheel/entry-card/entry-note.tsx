import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/controls/text';

const COLLAPSED_LINE_COUNT = 3;
/** A longer text starts collapsed, so that the book's actions stay in view. */
const MAX_SHORT_NOTE_LENGTH = 140;

const styles = StyleSheet.create({
  note: { gap: 2 },
  footer: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1, minWidth: 0 },
});

function isLongNote(note: string): boolean {
  return (
    note.length > MAX_SHORT_NOTE_LENGTH ||
    note.split('\n').length > COLLAPSED_LINE_COUNT
  );
}

interface EntryNoteProps {
  note: string;
  /** Says who wrote the text, or who can see it. */
  caption: string;
}

/** A note or a review. A short one is centred like a blurb. */
export function EntryNote({ note, caption }: EntryNoteProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = isLongNote(note);
  const isCollapsed = isCollapsible && !isExpanded;
  const align = isCollapsible ? undefined : 'center';
  return (
    <View style={styles.note}>
      <Text
        variant="quote"
        align={align}
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {note}
      </Text>
      <View style={styles.footer}>
        <Text
          variant="caption"
          color="textMuted"
          align={align}
          style={styles.caption}
        >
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
