import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createStylesHook, SPACING } from '../../ui/theme';

const useStyles = createStylesHook((colors) => ({
  note: {
    gap: 2,
    paddingLeft: SPACING.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
}));

interface EntryNoteProps {
  note: string;
  /** Says who wrote the note, or who can see it. */
  caption?: string;
}

export function EntryNote({ note, caption }: EntryNoteProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Text variant="quote" selectable>
        {note}
      </Text>
      {caption ? (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
