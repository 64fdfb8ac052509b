import type { ReadingGroup } from '@book-lovers/core/chat/reading-group';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSchedule } from '../../../components/book-groups';
import { useOpenBookPage } from '../../../components/use-open-book-page';
import { getErrorMessage } from '../../../data/api/api-error';
import { useTRPC } from '../../../state/connection/trpc';
import { useRefreshRooms } from '../../../state/chat/use-refresh-rooms';
import { useSyncWheel } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/controls/text';
import { Touchable } from '../../../ui/controls/touchable';
import { Cover } from '../../../ui/cover/cover';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { SPACING } from '../../../ui/theme';
import { AvatarLink } from '../timeline/avatar-link';
import { JoiningNotice, useBookHolding } from './joining-notice';

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  members: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

export function GroupInvitation({ group }: { group: ReadingGroup }): ReactNode {
  const { id: groupId, book, inviter, members, schedule } = group;
  const trpc = useTRPC();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const openBookPage = useOpenBookPage();
  const refreshRooms = useRefreshRooms();
  const syncWheel = useSyncWheel();
  const joining = useMutation(
    trpc.chat.joinGroup.mutationOptions({
      // The server must first have any queued change to this book's entry.
      onMutate: syncWheel,
      onSettled: () => queryClient.invalidateQueries(trpc.chat.pathFilter()),
    }),
  );
  const declining = useMutation(
    trpc.chat.leaveGroup.mutationOptions({
      onSuccess() {
        refreshRooms();
        navigation.goBack();
      },
    }),
  );
  const holding = useBookHolding(book, joining.error);
  const error = joining.error ?? declining.error;

  const footer = (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <JoiningNotice {...holding} />
      <Button
        label="Join the group"
        isBusy={joining.isPending}
        isDisabled={declining.isPending}
        onPress={() =>
          joining.mutate({
            groupId,
            shouldRevealPrivateBook: holding.isPrivate,
          })
        }
      />
      <Button
        label="No, thanks"
        variant="plain"
        isBusy={declining.isPending}
        isDisabled={joining.isPending}
        onPress={() => declining.mutate({ groupId })}
      />
    </>
  );
  return (
    <Screen title="Invitation" isScrollable footer={footer}>
      <View style={styles.content}>
        <Touchable
          aria-label={`Open the page of ${book.title}`}
          onPress={() => openBookPage(book)}
        >
          <Cover book={book} width={132} />
        </Touchable>
        <Text variant="heading" align="center">
          {inviter?.displayName} invites you to read {book.title}
        </Text>
        <Text color="textMuted" align="center">
          {formatSchedule(schedule) ?? 'At your own pace'}
        </Text>
        <View style={styles.members}>
          {members.map((member) => (
            <AvatarLink key={member.id} member={member} />
          ))}
        </View>
      </View>
    </Screen>
  );
}
