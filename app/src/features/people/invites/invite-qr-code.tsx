import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { LIGHT_COLORS, SPACING } from '../../../ui/theme';

/** Scanners need a light margin of about four modules. */
const QUIET_ZONE_RATIO = 0.12;

const styles = StyleSheet.create({
  quietZone: {
    borderRadius: SPACING.sm,
    backgroundColor: LIGHT_COLORS.surface,
  },
});

interface InviteQrCodeProps {
  inviteLink: string;
  size: number;
}

/** Dark on light in both colour schemes, since many scanners require it. */
export function InviteQrCode({
  inviteLink,
  size,
}: InviteQrCodeProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label="QR code of your invite link"
      style={[styles.quietZone, { padding: size * QUIET_ZONE_RATIO }]}
    >
      <QRCode
        value={inviteLink}
        size={size}
        color={LIGHT_COLORS.text}
        backgroundColor={LIGHT_COLORS.surface}
      />
    </View>
  );
}
