import { getAuthorName } from '@book-lovers/core/chat/message';
import { toFoldedPreview } from '@book-lovers/core/chat/spoilers';
import BookOpen from 'lucide-react-native/icons/book-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Reply from 'lucide-react-native/icons/reply';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  formatExcerpt,
  formatSpoilerMark,
} from '../../../data/chat/message-labels';
import type { Draft } from '../../../data/chat/outbox-storage';
import type { Timeline } from '../../../data/chat/timeline';
import { useSession } from '../../../state/session/session-provider';
import { Icon, type IconGlyph } from '../../../ui/controls/icon';
import { IconButton } from '../../../ui/controls/icon-button';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';

const styles = StyleSheet.create({
  attachment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginVertical: -SPACING.xs,
    paddingLeft: SPACING.md,
  },
  label: { flex: 1 },
});

interface AttachmentProps {
  icon: IconGlyph;
  label: string;
  removalLabel: string;
  onRemove: () => void;
}

function Attachment({
  icon,
  label,
  removalLabel,
  onRemove,
}: AttachmentProps): ReactNode {
  return (
    <View style={styles.attachment}>
      <Icon glyph={icon} size={18} color="shelf" />
      <Text variant="caption" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      <IconButton
        label={removalLabel}
        icon={X}
        color="textMuted"
        onPress={onRemove}
      />
    </View>
  );
}

interface DraftAttachmentsProps {
  timeline: Timeline;
  draft: Draft;
  progress: number;
  onChange: (fields: Partial<Draft>) => void;
}

/** What a draft has besides its text: a message replied to, a book, a spoiler mark. */
export function DraftAttachments({
  timeline,
  draft: { channel, replyToId, book, spoilerPercent },
  progress,
  onChange,
}: DraftAttachmentsProps): ReactNode {
  const { memberId } = useSession();
  const original = useStore(timeline.state, ({ history }) =>
    history?.messages.find(({ id }) => id === replyToId),
  );
  const quote = original && toFoldedPreview({ memberId, progress }, original);
  return (
    <>
      {replyToId && (
        <Attachment
          icon={Reply}
          label={
            quote
              ? `Replying to ${getAuthorName(quote)}: ${formatExcerpt(quote, channel.kind)}`
              : 'Replying to an earlier message'
          }
          removalLabel="Cancel the reply"
          onRemove={() => onChange({ replyToId: null })}
        />
      )}
      {book && (
        <Attachment
          icon={BookOpen}
          label={book.title}
          removalLabel="Remove the book"
          onRemove={() => onChange({ book: null })}
        />
      )}
      {spoilerPercent ? (
        <Attachment
          icon={EyeOff}
          label={formatSpoilerMark(spoilerPercent, channel.kind)}
          removalLabel="Remove the spoiler mark"
          onRemove={() => onChange({ spoilerPercent: null })}
        />
      ) : null}
    </>
  );
}
