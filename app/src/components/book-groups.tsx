import type { Schedule } from '@book-lovers/core/chat/reading-group';
import { formatCount } from '@book-lovers/core/text/format-count';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ApiOutputs } from '../data/api/api-client';
import { useTRPC } from '../state/connection/trpc';
import { useRefetchOnFocus } from '../state/connection/use-refetch-on-focus';
import { MenuRow } from '../ui/controls/list-row';

function formatDay(date: string): string {
  const day = parseISO(date);
  return format(day, isThisYear(day) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats as "3 Jan to 31 Jan", "From 3 Jan" or "Until 31 Jan". */
export function formatSchedule({
  startsOn,
  finishesOn,
}: Schedule): string | null {
  if (startsOn && finishesOn) {
    return `${formatDay(startsOn)} to ${formatDay(finishesOn)}`;
  }
  if (startsOn) {
    return `From ${formatDay(startsOn)}`;
  }
  return finishesOn && `Until ${formatDay(finishesOn)}`;
}

export function describeGroup({
  memberCount,
  schedule,
}: Pick<
  ApiOutputs['chat']['listGroups'][number],
  'memberCount' | 'schedule'
>): string {
  return [formatCount(memberCount, 'member'), formatSchedule(schedule)]
    .filter(Boolean)
    .join(' · ');
}

/** The member's groups and invitations for a book, and the way to start another. */
export function BookGroups({ bookId }: { bookId: string }): ReactNode {
  const navigation = useNavigation();
  const groups = useQuery(useTRPC().chat.listGroups.queryOptions({ bookId }));
  useRefetchOnFocus(groups.refetch);
  return (
    <View>
      {groups.data?.map((group) => (
        <MenuRow
          key={group.id}
          icon={MessagesSquare}
          label={
            group.inviter
              ? `${group.inviter.displayName} invites you to a group`
              : 'Your reading group'
          }
          description={describeGroup(group)}
          onPress={() => navigation.navigate('Group', { groupId: group.id })}
        />
      ))}
      <MenuRow
        icon={UsersRound}
        label="Read together"
        description="Start a group for this book"
        onPress={() => navigation.navigate('NewGroup', { bookId })}
      />
    </View>
  );
}
