import {
  MAX_GROUP_SIZE,
  type ReadingGroup,
} from '@book-lovers/core/chat/reading-group';
import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { formatCount } from '@book-lovers/core/text/format-count';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Eye from 'lucide-react-native/icons/eye';
import LogOut from 'lucide-react-native/icons/log-out';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatSchedule } from '../../../components/book-groups';
import { BookRow } from '../../../components/book-row';
import { Stars } from '../../../components/stars';
import { useOpenBookPage } from '../../../components/use-open-book-page';
import { useSession } from '../../../state/session/session-provider';
import { IconButton } from '../../../ui/controls/icon-button';
import { ListRow, MenuRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';
import { Sheet } from '../../../ui/overlays/sheet';
import { ConfirmActionSheet } from '../../people/safety/confirm-action-sheet';
import { AvatarLink } from '../timeline/avatar-link';
import { useBookEntry } from '../timeline/use-channel-details';
import { PRIVATE_BOOK_WARNING } from './joining-notice';
import { formatMemberProgress } from './progress-line';
import {
  GroupFormSheet,
  InviteSheet,
  ScheduleSheet,
  type GroupSheetProps,
} from './group-forms';

type Action =
  | { kind: 'invite' | 'reschedule' | 'reveal' | 'removeHidden' | 'leave' }
  | { kind: 'remove'; member: MemberSummary };

function describeHiddenMembers({ hiddenMemberCount }: ReadingGroup): string {
  return `${formatCount(hiddenMemberCount, 'member')} you can't see`;
}

function OverviewSheet({
  group,
  onSelect,
  onClose,
}: GroupSheetProps & { onSelect: (action: Action) => void }): ReactNode {
  const { book, members, invitees, isHost } = group;
  const { memberId } = useSession();
  const openBookPage = useOpenBookPage();
  // The book was made private after joining.
  const isProgressWithheld =
    useBookEntry(book.id)?.isPrivate &&
    members.some(
      ({ id, progressPercent }) => id === memberId && progressPercent === null,
    );
  const people = [
    ...members.map((member) => ({
      ...member,
      status: formatMemberProgress(member),
    })),
    ...invitees.map((member) => ({
      ...member,
      rating: null,
      status: 'Invited',
    })),
  ];
  return (
    <Sheet title="Reading group" onClose={onClose}>
      <View>
        <BookRow
          book={book}
          detail={formatSchedule(group.schedule)}
          onPress={() => {
            onClose();
            openBookPage(book);
          }}
        />
        {people.map((member) => (
          <ListRow
            key={member.id}
            leading={<AvatarLink member={member} onNavigate={onClose} />}
            trailing={
              isHost &&
              member.id !== memberId && (
                <IconButton
                  label={`Remove ${member.displayName}`}
                  icon={UserMinus}
                  color="textMuted"
                  onPress={() => onSelect({ kind: 'remove', member })}
                />
              )
            }
          >
            <Text variant="name">{member.displayName}</Text>
            <Text variant="caption" color="textMuted">
              {member.status}
            </Text>
            {member.rating !== null && (
              <Stars rating={member.rating} size={14} />
            )}
          </ListRow>
        ))}
        {group.hiddenMemberCount > 0 && (
          <MenuRow
            label={`Remove ${describeHiddenMembers(group)}`}
            icon={UserMinus}
            onPress={() => onSelect({ kind: 'removeHidden' })}
          />
        )}
        {isHost && people.length < MAX_GROUP_SIZE && (
          <MenuRow
            label="Invite people"
            icon={UserPlus}
            onPress={() => onSelect({ kind: 'invite' })}
          />
        )}
        {isHost && (
          <MenuRow
            label="Change the dates"
            icon={CalendarDays}
            onPress={() => onSelect({ kind: 'reschedule' })}
          />
        )}
        {isProgressWithheld && (
          <MenuRow
            label="Show my progress"
            icon={Eye}
            onPress={() => onSelect({ kind: 'reveal' })}
          />
        )}
        <MenuRow
          label="Leave the group"
          icon={LogOut}
          color="danger"
          onPress={() => onSelect({ kind: 'leave' })}
        />
      </View>
    </Sheet>
  );
}

/** A group's book, people and actions. Each action opens its own sheet. */
export function GroupDetailsSheet({
  group,
  onClose,
}: GroupSheetProps): ReactNode {
  const navigation = useNavigation();
  const [action, setAction] = useState<Action>();
  const groupId = group.id;
  const closeAction = (): void => setAction(undefined);

  switch (action?.kind) {
    case undefined:
      return (
        <OverviewSheet group={group} onSelect={setAction} onClose={onClose} />
      );
    case 'invite':
      return <InviteSheet group={group} onClose={closeAction} />;
    case 'reschedule':
      return <ScheduleSheet group={group} onClose={closeAction} />;
    case 'reveal':
      return (
        <GroupFormSheet
          title="Show your progress?"
          submitLabel="Show it to the group"
          sendRequest={(api) =>
            api.chat.joinGroup.mutate({
              groupId,
              shouldRevealPrivateBook: true,
            })
          }
          onClose={closeAction}
        >
          <Text>{PRIVATE_BOOK_WARNING}</Text>
        </GroupFormSheet>
      );
    case 'remove':
      return (
        <ConfirmActionSheet
          action={{
            title: `Remove ${action.member.displayName}?`,
            message:
              "They will no longer see the group. What they've written stays.",
            confirmLabel: 'Remove',
            successMessage: `${action.member.displayName} was removed.`,
            sendRequest: (api) =>
              api.chat.removeGroupMember.mutate({
                groupId,
                memberId: action.member.id,
              }),
          }}
          onClose={closeAction}
          onSuccess={onClose}
        />
      );
    case 'removeHidden':
      return (
        <ConfirmActionSheet
          action={{
            title: `Remove ${describeHiddenMembers(group)}?`,
            message:
              'A block or a suspension hides them from you. They will no longer see the group.',
            confirmLabel: 'Remove',
            successMessage: 'Removed from the group.',
            sendRequest: (api) =>
              api.chat.removeHiddenGroupMembers.mutate({ groupId }),
          }}
          onClose={closeAction}
          onSuccess={onClose}
        />
      );
    case 'leave':
      return (
        <ConfirmActionSheet
          action={{
            title: 'Leave this group?',
            message:
              "You'll need a new invitation to come back. The book stays on your wheel, and your messages stay until the last member leaves.",
            confirmLabel: 'Leave',
            successMessage: 'You left the group.',
            sendRequest: (api) => api.chat.leaveGroup.mutate({ groupId }),
          }}
          onClose={closeAction}
          onSuccess={navigation.goBack}
        />
      );
  }
}
