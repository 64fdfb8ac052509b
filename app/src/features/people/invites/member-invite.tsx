import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../../data/api/api-error';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { useTRPC } from '../../../state/connection/trpc';
import { Invitation } from './invitation';

export function MemberInvite({
  inviteCode,
}: {
  inviteCode: string;
}): ReactNode {
  const navigation = useNavigation();
  const acceptInvite = useMutation(
    useTRPC().members.acceptInvite.mutationOptions(),
  );

  function openWheel({ inviterId }: { inviterId: string }): void {
    navigation.dispatch(
      StackActions.replace('MemberWheel', { memberId: inviterId }),
    );
  }

  return (
    <Screen
      title=""
      isScrollable
      footer={
        <>
          {acceptInvite.error && (
            <Notice
              tone="error"
              message={getErrorMessage(acceptInvite.error)}
            />
          )}
          <Button
            label="Open their wheel"
            isBusy={acceptInvite.isPending}
            onPress={() =>
              acceptInvite.mutate({ inviteCode }, { onSuccess: openWheel })
            }
          />
        </>
      }
    >
      <Invitation
        inviteCode={inviteCode}
        message="You're already a member, so go and see which books you share with your friend."
      />
    </Screen>
  );
}
