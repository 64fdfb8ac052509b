import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { Icon } from '../../../ui/controls/icon';
import { Text } from '../../../ui/controls/text';
import { createStylesHook, RADIUS, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/controls/touchable';
import { useCurrentMember } from '../../../state/session/use-current-member';
import { InviteQrCode } from './invite-qr-code';
import { useInviteSharing } from './use-invite-sharing';

const URL_SCHEME = /^https?:\/\//;

const useStyles = createStylesHook((colors) => ({
  panel: {
    gap: SPACING.md,
    marginTop: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summaryText: { flex: 1, gap: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
}));

/** The member's invite link and QR code, as Profile shows them. */
export function InviteSection(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { inviteLink } = useCurrentMember();
  const { shareInviteLink } = useInviteSharing();

  return (
    <View style={styles.panel}>
      <Touchable
        aria-label="Invite friends"
        onPress={() => navigation.navigate('InviteFriends')}
        style={styles.summary}
      >
        <InviteQrCode inviteLink={inviteLink} size={66} />
        <View style={styles.summaryText}>
          <Text variant="name">Invite friends</Text>
          <Text variant="caption" color="textMuted">
            {inviteLink.replace(URL_SCHEME, '')}
          </Text>
        </View>
        <Icon glyph={ChevronRight} size={18} color="textMuted" />
      </Touchable>
      <View style={styles.buttons}>
        <Button
          isCompact
          label="Share link"
          icon={Share}
          onPress={shareInviteLink}
          style={styles.button}
        />
        <Button
          isCompact
          variant="secondary"
          label="Scan an invite"
          icon={ScanLine}
          onPress={() => navigation.navigate('ScanInvite')}
          style={styles.button}
        />
      </View>
    </View>
  );
}
