import { getAuthorName } from '@book-lovers/core/chat/message';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ChannelStores } from '../../../data/chat/chat-client';
import {
  isUnsent,
  type TimelineMessage,
} from '../../../data/chat/timeline-rows';
import { useDevices } from '../../../devices/devices-context';
import { MenuRow } from '../../../ui/controls/list-row';
import { Sheet } from '../../../ui/overlays/sheet';
import { Text } from '../../../ui/controls/text';
import { useShowToast } from '../../../ui/overlays/toast';
import { BlockSheet } from '../../people/safety/block-sheet';
import { ConfirmActionSheet } from '../../people/safety/confirm-action-sheet';
import { ReportSheet } from '../../people/safety/report-sheet';
import { useSession } from '../../../state/session/session-provider';

interface MessageMenuProps {
  stores: ChannelStores;
  message: TimelineMessage;
  onClose: () => void;
}

function DeleteMessageSheet({
  stores,
  message,
  onClose,
}: MessageMenuProps): ReactNode {
  async function deleteMessage(): Promise<void> {
    if (isUnsent(message)) {
      stores.outbox.removeMessage(message);
    } else {
      await stores.timeline.deleteMessage(message.id);
    }
  }

  return (
    <ConfirmActionSheet
      action={{
        title: 'Delete this message?',
        message: "It will be gone for everyone. This can't be undone.",
        confirmLabel: 'Delete',
        successMessage: 'Message deleted.',
        sendRequest: deleteMessage,
      }}
      onClose={onClose}
    />
  );
}

/** The options of one message. Each opens its own sheet in place of this one. */
export function MessageMenu(props: MessageMenuProps): ReactNode {
  const { message, onClose } = props;
  const { memberId } = useSession();
  const { sharing } = useDevices();
  const showToast = useShowToast();
  const [action, setAction] = useState<'delete' | 'report' | 'block'>();
  const author = isUnsent(message) ? null : message.author;
  const isOwn = isUnsent(message) || author?.id === memberId;
  const isSending = isUnsent(message) && !message.failure;

  function copyBody(): void {
    onClose();
    sharing.copyText(message.body).then(
      () => showToast({ message: 'Copied' }),
      () => showToast({ message: "That couldn't be copied." }),
    );
  }

  if (action === 'delete') {
    return <DeleteMessageSheet {...props} />;
  }
  if (action === 'report') {
    return (
      <ReportSheet
        target={{ kind: 'message', messageId: message.id }}
        onClose={onClose}
      />
    );
  }
  if (action === 'block' && author) {
    return <BlockSheet member={author} onClose={onClose} />;
  }
  return (
    <Sheet
      title={isOwn ? 'Your message' : getAuthorName({ author })}
      onClose={onClose}
    >
      <Text variant="quote" color="textMuted" numberOfLines={3}>
        {message.body}
      </Text>
      <View>
        <MenuRow
          label="Copy text"
          icon={Copy}
          trailing={null}
          onPress={copyBody}
        />
        {isOwn && !isSending && (
          <MenuRow
            label="Delete"
            icon={Trash}
            color="danger"
            onPress={() => setAction('delete')}
          />
        )}
        {!isOwn && (
          <MenuRow
            label="Report"
            icon={Flag}
            onPress={() => setAction('report')}
          />
        )}
        {!isOwn && author && (
          <MenuRow
            label="Block"
            icon={Ban}
            color="danger"
            onPress={() => setAction('block')}
          />
        )}
      </View>
    </Sheet>
  );
}
