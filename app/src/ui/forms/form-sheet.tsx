import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { DiscardTextSheet } from './discard-text-sheet';
import { Sheet, type SheetProps } from '../overlays/sheet';

/** A form's own navigation after it submits uses other actions. */
const BROWSER_BACK_ACTIONS = ['GO_BACK', 'RESET'];

interface FormSheetProps extends SheetProps {
  hasUnsavedText: boolean;
}

/** A sheet that asks before it, or the screen beneath it, closes on typed text. */
export function FormSheet({
  hasUnsavedText,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const navigation = useNavigation();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (
          hasUnsavedText &&
          BROWSER_BACK_ACTIONS.includes(event.data.action.type)
        ) {
          event.preventDefault();
          setIsConfirming(true);
        }
      }),
    [navigation, hasUnsavedText],
  );

  return (
    <Sheet
      {...sheetProps}
      onClose={hasUnsavedText ? () => setIsConfirming(true) : onClose}
    >
      {children}
      {isConfirming && (
        <DiscardTextSheet
          onConfirm={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}
