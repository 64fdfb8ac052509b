import type { StoredBook } from '@book-lovers/core/books/book';
import type { Opinion } from '@book-lovers/core/discovery/book-page';
import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMessageAccess } from '../../../components/use-message-access';
import { useFindEntry } from '../../../state/wheel/use-wheel';
import { MenuRow } from '../../../ui/controls/list-row';
import { Sheet } from '../../../ui/overlays/sheet';
import { ReportSheet } from '../../people/safety/report-sheet';
import { getRoomRefusal, RestrictedMenuRow } from './book-actions';

const TEXT_KINDS = ['review', 'note'] as const;

interface ReplySheetProps {
  book: StoredBook;
  opinion: Opinion;
  onClose: () => void;
}

/** The ways to answer a note or a review, each with its rule, and to report it. */
export function ReplySheet({
  book,
  opinion,
  onClose,
}: ReplySheetProps): ReactNode {
  const { id: memberId, displayName } = opinion.member;
  const navigation = useNavigation();
  const messageAccess = useMessageAccess(memberId);
  const roomRefusal = getRoomRefusal(useFindEntry()(book));
  const [reportedKind, setReportedKind] = useState<'review' | 'note'>();
  const kinds = TEXT_KINDS.filter((kind) => opinion[kind] !== null);
  const subject = opinion.review === null ? 'note' : 'review';

  // The drafts quote nothing, because the text may hold a spoiler.
  function openConversation(): void {
    onClose();
    const draft = `About your ${subject} ${subject === 'note' ? 'on' : 'of'} ${book.title}: `;
    navigation.navigate('Conversation', { memberId, draft });
  }

  function openRoom(): void {
    onClose();
    const draft = `${displayName}, about your ${subject}: `;
    navigation.navigate('Room', { bookId: book.id, draft });
  }

  if (reportedKind) {
    const target = { kind: reportedKind, memberId, bookId: book.id };
    return <ReportSheet target={target} onClose={onClose} />;
  }
  return (
    <Sheet title={`Reply to ${displayName}`} onClose={onClose}>
      <View>
        <RestrictedMenuRow
          icon={MessageCircle}
          label="In a message"
          description="Only the two of you see it"
          refusal={messageAccess.refusal}
          isDisabled={messageAccess.isLoading}
          onPress={openConversation}
        />
        <RestrictedMenuRow
          icon={DoorOpen}
          label="In the room"
          description="Everyone in the book's room sees it"
          refusal={roomRefusal}
          onPress={openRoom}
        />
        {kinds.map((kind) => (
          <MenuRow
            key={kind}
            icon={Flag}
            label={`Report this ${kind}`}
            color="danger"
            trailing={null}
            onPress={() => setReportedKind(kind)}
          />
        ))}
      </View>
    </Sheet>
  );
}
