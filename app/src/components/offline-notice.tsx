import { UPDATE_REQUIRED_MESSAGE } from '@book-lovers/core/protocol-version';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useConnectionStatus } from '../state/connection/connection-provider';
import { Notice } from '../ui/layout/notice';

interface OfflineNoticeProps {
  /** What it means on this screen that the server cannot be used. */
  detail?: string;
}

/** Says why the server cannot be used. Renders nothing while it can. */
export function OfflineNotice({ detail }: OfflineNoticeProps): ReactNode {
  const status = useConnectionStatus();
  const addDetail = (summary: string): string =>
    detail ? `${summary}. ${detail}` : summary;

  switch (status) {
    case 'online':
      return null;
    case 'offline':
      return <Notice icon={CloudOff} message={addDetail("You're offline")} />;
    case 'unavailable':
      return (
        <Notice
          icon={CloudAlert}
          message={addDetail('Our server is having trouble')}
        />
      );
    case 'updateRequired':
      return <Notice icon={CircleArrowUp} message={UPDATE_REQUIRED_MESSAGE} />;
  }
}
