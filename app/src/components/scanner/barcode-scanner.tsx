import { useIsFocused } from '@react-navigation/native';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/layout/notice';
import { LIGHT_COLORS, RADIUS, SPACING } from '../../ui/theme';
import { useCameraAccess } from './use-camera-access';
import { useScanHandler } from './use-scan-handler';

type BarcodeKind = 'isbn' | 'qr';

const SCANNER_SETTINGS: Record<BarcodeKind, BarcodeSettings> = {
  isbn: { barcodeTypes: ['ean13'] },
  qr: { barcodeTypes: ['qr'] },
};

const styles = StyleSheet.create({
  fallback: { gap: SPACING.lg },
  scanner: { gap: SPACING.md },
  viewfinder: {
    width: '100%',
    aspectRatio: 1.1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: LIGHT_COLORS.text,
  },
  target: {
    borderWidth: 2,
    borderColor: LIGHT_COLORS.surface,
    borderRadius: RADIUS.field,
    boxShadow: `0 0 0 400px ${LIGHT_COLORS.backdrop}`,
  },
  isbn: { width: '78%', aspectRatio: 1.8 },
  qr: { width: '62%', aspectRatio: 1 },
});

interface BarcodeScannerProps {
  kind: BarcodeKind;
  /** Called once each time that a code comes into view. */
  onScan: (data: string) => void;
  /** Keeps the preview running but reports no code. */
  isPaused?: boolean;
  /** Typed entry, shown under an explanation when the camera is denied or fails. */
  fallback: ReactNode;
  /** Shown under the viewfinder. */
  children?: ReactNode;
}

export function BarcodeScanner({
  kind,
  onScan,
  isPaused = false,
  fallback,
  children,
}: BarcodeScannerProps): ReactNode {
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  const handleBarcode = useScanHandler(onScan, isPaused);

  if (access === 'denied' || hasFailed) {
    return (
      <View style={styles.fallback}>
        <CameraNotice isDenied={access === 'denied'} />
        {fallback}
      </View>
    );
  }
  return (
    <View style={styles.scanner}>
      <View
        accessible
        role="img"
        aria-label="Camera viewfinder"
        style={styles.viewfinder}
      >
        {access === 'granted' && isFocused && (
          <CameraView
            barcodeScannerSettings={SCANNER_SETTINGS[kind]}
            onBarcodeScanned={handleBarcode}
            onMountError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={[styles.target, styles[kind]]} />
      </View>
      {children}
    </View>
  );
}

function CameraNotice({ isDenied }: { isDenied: boolean }): ReactNode {
  const canOpenSettings = isDenied && Platform.OS !== 'web';
  const reason = isDenied
    ? 'The camera is off for this app'
    : "The camera didn't start";
  return (
    <Notice
      icon={CameraOff}
      message={`${reason}, but typing works just as well.`}
      action={
        canOpenSettings && (
          <Button
            label="Settings"
            variant="plain"
            isCompact
            onPress={() => void Linking.openSettings()}
          />
        )
      }
    />
  );
}
