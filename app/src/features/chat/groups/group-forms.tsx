import {
  MAX_GROUP_SIZE,
  type ReadingGroup,
} from '@book-lovers/core/chat/reading-group';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { ApiClient } from '../../../data/api/api-client';
import { getErrorMessage } from '../../../data/api/api-error';
import { useTRPC, useTRPCClient } from '../../../state/connection/trpc';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { Sheet, type SheetProps } from '../../../ui/overlays/sheet';
import { InviteePicker } from './invitee-picker';
import { ScheduleFields } from './schedule-fields';

export interface GroupSheetProps {
  group: ReadingGroup;
  onClose: () => void;
}

interface GroupFormSheetProps extends SheetProps {
  submitLabel: string;
  isDisabled?: boolean;
  sendRequest: (api: ApiClient) => Promise<void>;
}

export function GroupFormSheet({
  submitLabel,
  isDisabled,
  sendRequest,
  ...sheetProps
}: GroupFormSheetProps): ReactNode {
  const api = useTRPCClient();
  const trpc = useTRPC();
  const queryClient = useQueryClient();
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => sendRequest(api),
    async onSuccess() {
      await queryClient.invalidateQueries(trpc.chat.getGroup.pathFilter());
      sheetProps.onClose();
    },
  });
  const footer = (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        label={submitLabel}
        isDisabled={isDisabled}
        isBusy={isPending}
        onPress={() => mutate()}
      />
    </>
  );
  return <Sheet {...sheetProps} footer={footer} />;
}

export function InviteSheet({ group, onClose }: GroupSheetProps): ReactNode {
  const [inviteeIds, setInviteeIds] = useState<string[]>([]);
  const excludedIds = [...group.members, ...group.invitees].map(({ id }) => id);
  return (
    <GroupFormSheet
      title="Invite people"
      submitLabel="Invite"
      isDisabled={inviteeIds.length === 0}
      sendRequest={(api) =>
        api.chat.inviteToGroup.mutate({ groupId: group.id, inviteeIds })
      }
      onClose={onClose}
    >
      <InviteePicker
        bookId={group.book.id}
        selectedIds={inviteeIds}
        excludedIds={excludedIds}
        maxCount={MAX_GROUP_SIZE - excludedIds.length}
        onChange={setInviteeIds}
      />
    </GroupFormSheet>
  );
}

export function ScheduleSheet({ group, onClose }: GroupSheetProps): ReactNode {
  const [schedule, setSchedule] = useState(group.schedule);
  return (
    <GroupFormSheet
      title="Change the dates"
      submitLabel="Save dates"
      sendRequest={(api) =>
        api.chat.setGroupSchedule.mutate({ groupId: group.id, schedule })
      }
      onClose={onClose}
    >
      <ScheduleFields value={schedule} onChange={setSchedule} />
    </GroupFormSheet>
  );
}
