import { toIsbn13 } from '@book-lovers/core/books/isbn';
import { useState, type ReactNode } from 'react';
import { playHapticTick } from '../../../devices/haptics';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/controls/text';
import { useShowToast } from '../../../ui/overlays/toast';
import { BarcodeScanner } from '../../../components/scanner/barcode-scanner';
import { IsbnForm } from './isbn-form';

interface IsbnInputProps {
  isLookingUp: boolean;
  isPaused: boolean;
  /** Changing it clears the typed ISBN. */
  formKey: number;
  onSubmit: (isbn13: string) => void;
}

/** Reads an ISBN with the camera or from the keyboard. */
export function IsbnInput({
  isLookingUp,
  isPaused,
  formKey,
  onSubmit,
}: IsbnInputProps): ReactNode {
  const [isTyping, setIsTyping] = useState(false);
  const showToast = useShowToast();
  const form = (
    <IsbnForm key={formKey} isBusy={isLookingUp} onSubmit={onSubmit} />
  );

  function handleScan(barcode: string): void {
    const isbn13 = toIsbn13(barcode);
    if (isbn13 === null) {
      showToast({
        message:
          "That barcode isn't an ISBN. There may be one inside the cover.",
      });
      return;
    }
    playHapticTick();
    onSubmit(isbn13);
  }

  const modeButton = (
    <Button
      label={isTyping ? 'Use the camera' : 'Type the ISBN instead'}
      variant="plain"
      isCompact
      onPress={() => setIsTyping(!isTyping)}
    />
  );

  return isTyping ? (
    <>
      {form}
      {modeButton}
    </>
  ) : (
    <BarcodeScanner
      kind="isbn"
      isPaused={isPaused}
      onScan={handleScan}
      fallback={form}
    >
      <Text role="status" color="textMuted" align="center">
        {isLookingUp ? 'Looking it up…' : 'Hold the barcode inside the frame.'}
      </Text>
      {modeButton}
    </BarcodeScanner>
  );
}
