import { useDevices } from '../../../devices/devices-context';
import { useShowToast } from '../../../ui/overlays/toast';
import { useCurrentMember } from '../../../state/session/use-current-member';

const COPIED_TOAST = { message: 'Invite link copied' };
const FAILURE_TOAST = {
  message: "That didn't work. Try showing your QR code instead.",
};

interface InviteSharing {
  shareInviteLink: () => void;
  copyInviteLink: () => void;
}

export function useInviteSharing(): InviteSharing {
  const { sharing } = useDevices();
  const { inviteLink } = useCurrentMember();
  const showToast = useShowToast();

  return {
    shareInviteLink() {
      sharing
        .shareText(inviteLink)
        .then((outcome) => outcome === 'copied' && showToast(COPIED_TOAST))
        .catch(() => showToast(FAILURE_TOAST));
    },
    copyInviteLink() {
      sharing
        .copyText(inviteLink)
        .then(() => showToast(COPIED_TOAST))
        .catch(() => showToast(FAILURE_TOAST));
    },
  };
}
