import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { MenuRow } from '../../../ui/controls/list-row';
import { Screen } from '../../../ui/layout/screen';
import { Text } from '../../../ui/controls/text';
import {
  useCurrentMember,
  useRefreshCurrentMember,
} from '../../../state/session/use-current-member';
import { InviteCard } from './invite-card';
import { InviteQrCode } from './invite-qr-code';
import { ResetInviteSheet } from './reset-invite-sheet';
import { useInviteSharing } from './use-invite-sharing';

const styles = StyleSheet.create({ greeting: { alignSelf: 'stretch' } });

export function InviteFriendsScreen(): ReactNode {
  const { displayName, inviteCode, inviteLink } = useCurrentMember();
  const { isRefreshed } = useRefreshCurrentMember();
  const { shareInviteLink, copyInviteLink } = useInviteSharing();
  const [isResetSheetOpen, setIsResetSheetOpen] = useState(false);

  return (
    <Screen
      title="Invite friends"
      isScrollable
      footer={
        <Button
          label="Share link"
          icon={Share}
          isDisabled={!isRefreshed}
          onPress={shareInviteLink}
        />
      }
    >
      <InviteCard inviteCode={inviteCode}>
        <Text variant="quote" align="center" style={styles.greeting}>
          Come and read with {displayName}
        </Text>
        <InviteQrCode inviteLink={inviteLink} size={186} />
      </InviteCard>
      <View>
        <MenuRow
          icon={Copy}
          label="Copy link"
          description={inviteLink}
          trailing={null}
          isDisabled={!isRefreshed}
          onPress={copyInviteLink}
        />
        <MenuRow
          icon={RotateCcw}
          label="Reset invite"
          description="If your link has travelled too far"
          trailing={null}
          onPress={() => setIsResetSheetOpen(true)}
        />
      </View>
      {isResetSheetOpen && (
        <ResetInviteSheet onClose={() => setIsResetSheetOpen(false)} />
      )}
    </Screen>
  );
}
