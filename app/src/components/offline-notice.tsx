import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Notice } from '../ui/layout/notice';
import { useIsOnline } from '../state/connection/connection-provider';

interface OfflineNoticeProps {
  /** What being offline means on this screen. */
  detail?: string;
}

/** Renders nothing while the server is reachable. */
export function OfflineNotice({ detail }: OfflineNoticeProps): ReactNode {
  if (useIsOnline()) {
    return null;
  }
  const message = detail ? `You're offline. ${detail}` : "You're offline";
  return <Notice icon={CloudOff} message={message} />;
}
