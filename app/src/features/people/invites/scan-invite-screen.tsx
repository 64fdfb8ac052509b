import { parseInviteCode } from '@book-lovers/core/members/invite-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { ScreenProps } from '../../../shell/routes';
import { Button } from '../../../ui/controls/button';
import { Screen } from '../../../ui/layout/screen';
import { Text } from '../../../ui/controls/text';
import { useShowToast } from '../../../ui/overlays/toast';
import { BarcodeScanner } from '../../../components/scanner/barcode-scanner';
import { useSessionState } from '../../../state/session/session-provider';
import { InviteCodeForm } from './invite-code-form';

export function ScanInviteScreen({
  navigation,
}: ScreenProps<'ScanInvite'>): ReactNode {
  const showToast = useShowToast();
  const isSignedIn = useSessionState().session !== null;
  // A visitor has not asked to scan yet, so gets no camera prompt.
  const [isScannerOpen, setIsScannerOpen] = useState(isSignedIn);

  function openScanner(): void {
    Keyboard.dismiss();
    setIsScannerOpen(true);
  }

  function openInvite(code: string): void {
    navigation.replace('InviteLanding', { code });
  }

  /** Uses only the code. The address in a QR code is never opened. */
  function handleScan(data: string): void {
    const inviteCode = parseInviteCode(data);
    if (inviteCode) {
      openInvite(inviteCode);
    } else {
      showToast({ message: "That QR code isn't an invite." });
    }
  }

  return (
    <Screen title={isSignedIn ? 'Scan an invite' : 'Your invite'} isScrollable>
      {isScannerOpen ? (
        <BarcodeScanner kind="qr" onScan={handleScan} fallback={null} />
      ) : (
        <Text variant="prose">
          Type the code your friend gave you, paste their link, or scan the QR
          code on their phone.
        </Text>
      )}
      <InviteCodeForm
        onFocus={() => setIsScannerOpen(false)}
        onSubmit={openInvite}
      />
      {!isScannerOpen && (
        <Button
          label="Scan a QR code"
          variant="secondary"
          icon={ScanLine}
          onPress={openScanner}
        />
      )}
    </Screen>
  );
}
