import { useMutation, useQueryClient } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../../data/api/api-error';
import { useTRPC } from '../../../state/connection/trpc';
import { IconButton } from '../../../ui/controls/icon-button';
import { useShowToast } from '../../../ui/overlays/toast';

interface MuteButtonProps {
  channel: { kind: 'room' | 'group'; id: string };
  isMuted: boolean;
}

export function MuteButton({ channel, isMuted }: MuteButtonProps): ReactNode {
  const trpc = useTRPC();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const mutation = useMutation(
    trpc.chat.setRoomMuted.mutationOptions({
      onSuccess: (_result, input) =>
        showToast({
          message: input.isMuted
            ? "Muted. New messages here won't count as unread."
            : 'Unmuted.',
        }),
      onError: (error) => showToast({ message: getErrorMessage(error) }),
      onSettled: () => queryClient.invalidateQueries(trpc.chat.pathFilter()),
    }),
  );
  return (
    <IconButton
      label={`${isMuted ? 'Unmute' : 'Mute'} this ${channel.kind}`}
      icon={isMuted ? BellOff : Bell}
      color={isMuted ? 'shelf' : 'text'}
      isDisabled={mutation.isPending}
      onPress={() => mutation.mutate({ channel, isMuted: !isMuted })}
    />
  );
}
