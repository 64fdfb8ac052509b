import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { usePublicConfig } from '../../../state/session/use-public-config';
import { useVisitorItem } from '../../../state/session/use-visitor-item';

/** Shows the saved invite, or asks for one where sign-up requires it. */
export function InviteStatus(): ReactNode {
  const navigation = useNavigation();
  const [inviteCode] = useVisitorItem('inviteCode');
  const isInviteRequired = usePublicConfig()?.isInviteRequired;

  if (!inviteCode && !isInviteRequired) {
    return null;
  }
  return (
    <Notice
      icon={Ticket}
      message={
        inviteCode
          ? `Your invite ${inviteCode} is saved.`
          : 'New members need an invite.'
      }
      action={
        <Button
          isCompact
          variant="plain"
          label={inviteCode ? 'Change' : 'Add invite'}
          onPress={() => navigation.navigate('ScanInvite')}
        />
      }
    />
  );
}
