import { getAuthorName } from '@book-lovers/core/chat/message';
import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../../data/api/api-error';
import type { Timeline } from '../../../data/chat/timeline';
import {
  isUnsent,
  type TimelineMessage,
} from '../../../data/chat/timeline-rows';
import { useDevices } from '../../../devices/devices-context';
import { useChatClient } from '../../../state/chat/chat-provider';
import { MenuRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';
import { ConfirmSheet } from '../../../ui/overlays/confirm-sheet';
import { Sheet } from '../../../ui/overlays/sheet';
import { useShowToast } from '../../../ui/overlays/toast';
import { BlockSheet } from '../../people/safety/block-sheet';
import { ReportSheet } from '../../people/safety/report-sheet';
import type { RowContext } from './message-row';
import { ReactionPicker } from './reactions';

type MenuAction = 'delete' | 'report' | 'block';

interface SheetProps {
  message: TimelineMessage;
  onClose: () => void;
}

/** Returns a function that copies text and says whether that worked. */
export function useCopyText(): (text: string) => void {
  const { sharing } = useDevices();
  const showToast = useShowToast();
  return (text) => {
    sharing.copyText(text).then(
      () => showToast({ message: 'Copied' }),
      () => showToast({ message: "That couldn't be copied." }),
    );
  };
}

function DeleteMessageSheet({
  timeline,
  message,
  onClose,
}: SheetProps & { timeline: Timeline }): ReactNode {
  const { sender } = useChatClient();
  const showToast = useShowToast();

  /** Returns whether the server has confirmed the deletion. */
  async function deleteMessage(): Promise<boolean> {
    if (isUnsent(message)) {
      return sender.discardMessage(message);
    }
    await timeline.deleteMessage(message.id);
    return true;
  }

  const deletion = useMutation({
    mutationFn: deleteMessage,
    onSuccess(isConfirmed) {
      onClose();
      showToast({
        message: isConfirmed
          ? 'Message deleted.'
          : "Removed here. If it did arrive, it will be deleted when you're connected again.",
      });
    },
  });
  return (
    <ConfirmSheet
      title="Delete this message?"
      message="It will be gone for everyone. This can't be undone."
      confirmLabel="Delete"
      isBusy={deletion.isPending}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}

function OptionsSheet({
  message,
  context: { reader, onReply, onReact },
  onSelect,
  onClose,
}: SheetProps & {
  context: RowContext;
  onSelect: (action: MenuAction) => void;
}): ReactNode {
  const copyText = useCopyText();
  const author = isUnsent(message) ? null : message.author;
  const isOwn = isUnsent(message) || author?.id === reader.memberId;
  return (
    <Sheet
      title={isOwn ? 'Your message' : getAuthorName({ author })}
      onClose={onClose}
    >
      <Text variant="quote" color="textMuted" numberOfLines={3}>
        {message.body || message.book?.title}
      </Text>
      {onReact && !isUnsent(message) && (
        <ReactionPicker
          message={message}
          onReact={(messageId, kind) => {
            onClose();
            onReact(messageId, kind);
          }}
        />
      )}
      <View>
        {onReply && !isUnsent(message) && (
          <MenuRow
            label="Reply"
            icon={Reply}
            trailing={null}
            onPress={() => {
              onClose();
              onReply(message.id);
            }}
          />
        )}
        {message.body !== '' && (
          <MenuRow
            label="Copy text"
            icon={Copy}
            trailing={null}
            onPress={() => {
              onClose();
              copyText(message.body);
            }}
          />
        )}
        {isOwn && (
          <MenuRow
            label="Delete"
            icon={Trash}
            color="danger"
            onPress={() => onSelect('delete')}
          />
        )}
        {!isOwn && (
          <MenuRow
            label="Report"
            icon={Flag}
            onPress={() => onSelect('report')}
          />
        )}
        {!isOwn && author && (
          <MenuRow
            label="Block"
            icon={Ban}
            color="danger"
            onPress={() => onSelect('block')}
          />
        )}
      </View>
    </Sheet>
  );
}

interface MessageMenuProps {
  timeline: Timeline;
  /** Undefined once it has been deleted or hidden. */
  message: TimelineMessage | undefined;
  context: RowContext;
  onClose: () => void;
}

/** The options of one message. Each opens its own sheet, which outlives the message. */
export function MessageMenu({
  timeline,
  message,
  context,
  onClose,
}: MessageMenuProps): ReactNode {
  const [choice, setChoice] = useState<{
    action: MenuAction;
    subject: TimelineMessage;
  }>();

  if (choice?.action === 'delete') {
    return (
      <DeleteMessageSheet
        timeline={timeline}
        message={message ?? choice.subject}
        onClose={onClose}
      />
    );
  }
  if (choice?.action === 'report') {
    return (
      <ReportSheet
        target={{ kind: 'message', messageId: choice.subject.id }}
        onClose={onClose}
      />
    );
  }
  if (choice && !isUnsent(choice.subject) && choice.subject.author) {
    return <BlockSheet member={choice.subject.author} onClose={onClose} />;
  }
  if (!message) {
    return (
      <Sheet title="This message is gone" onClose={onClose}>
        <Text color="textMuted">It was deleted or hidden just now.</Text>
      </Sheet>
    );
  }
  return (
    <OptionsSheet
      message={message}
      context={context}
      onSelect={(action) => setChoice({ action, subject: message })}
      onClose={onClose}
    />
  );
}
