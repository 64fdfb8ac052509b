import type { Channel } from '@book-lovers/core/chat/channel';
import { formatCount } from '@book-lovers/core/text/format-count';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { describeGroup } from '../../../components/book-groups';
import type { ApiOutputs } from '../../../data/api/api-client';
import { Button } from '../../../ui/controls/button';
import { formatBadgeCount } from '../../../ui/controls/count-badge';
import { Cover } from '../../../ui/cover/cover';
import { ChannelRow } from '../timeline/channel-row';
import { useBookEntry } from '../timeline/use-channel-details';
import type { RoomSummary } from './use-rooms';

type GroupSummary = ApiOutputs['chat']['listGroups'][number];

const COVER_WIDTH = 44;
const UNFOLDED_GROUP_COUNT = 4;

export function RoomRow({ room }: { room: RoomSummary }): ReactNode {
  const navigation = useNavigation();
  const { book, access, otherMemberCount } = room;
  const details = [
    access === 'preview' && 'Preview',
    otherMemberCount === 1 && 'You and 1 other',
    otherMemberCount > 1 &&
      `You and ${formatBadgeCount(otherMemberCount)} others`,
  ];
  return (
    <ChannelRow
      {...room}
      channel={{ kind: 'room', id: book.id }}
      leading={<Cover book={book} width={COVER_WIDTH} />}
      title={book.title}
      detail={details.filter(Boolean).join(' · ')}
      placeholder={book.authors.join(', ')}
      onPress={() => navigation.navigate('Room', { bookId: book.id })}
    />
  );
}

function GroupRow({ group }: { group: GroupSummary }): ReactNode {
  const navigation = useNavigation();
  const { id, book, inviter, activity } = group;
  return (
    <ChannelRow
      {...activity}
      channel={{ kind: 'group', id }}
      leading={<Cover book={book} width={COVER_WIDTH} />}
      title={book.title}
      detail={describeGroup(group)}
      placeholder={
        inviter
          ? `${inviter.displayName} invites you to read it together`
          : book.authors.join(', ')
      }
      onPress={() => navigation.navigate('Group', { groupId: id })}
    />
  );
}

/** Folds the least recently active groups, but none that asks for attention. */
export function GroupRows({ groups }: { groups: GroupSummary[] }): ReactNode {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const shownGroups = groups.filter(
    ({ inviter, activity }, index) =>
      isUnfolded ||
      index < UNFOLDED_GROUP_COUNT ||
      inviter ||
      activity?.unreadCount,
  );
  const foldedCount = groups.length - shownGroups.length;
  return (
    <>
      {shownGroups.map((group) => (
        <GroupRow key={group.id} group={group} />
      ))}
      {foldedCount > 0 && (
        <Button
          label={`Show ${formatCount(foldedCount, 'more group')}`}
          variant="plain"
          onPress={() => setIsUnfolded(true)}
        />
      )}
    </>
  );
}

/** A room or a group that has an unsent message, and no row of its own in the list. */
export function UnsentRoomRow({ channel }: { channel: Channel }): ReactNode {
  const navigation = useNavigation();
  const book = useBookEntry(channel.id)?.book;
  const isGroup = channel.kind === 'group';
  return (
    <ChannelRow
      channel={channel}
      leading={book && <Cover book={book} width={COVER_WIDTH} />}
      title={book?.title ?? (isGroup ? 'Reading group' : 'Room')}
      onPress={() =>
        isGroup
          ? navigation.navigate('Group', { groupId: channel.id })
          : navigation.navigate('Room', { bookId: channel.id })
      }
    />
  );
}
