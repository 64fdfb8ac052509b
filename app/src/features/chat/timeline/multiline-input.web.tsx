import type { ReactNode } from 'react';
import {
  TextInput,
  type TextInputKeyPressEvent,
  type TextStyle,
} from 'react-native';
import type { MultilineInputProps } from './multiline-input';

/** The `keyCode` of a key that an input method editor has consumed. */
const IME_KEY_CODE = 229;
const AUTO_GROW_STYLE = { fieldSizing: 'content' } as TextStyle;

function isSubmitKey({
  key,
  keyCode,
  shiftKey,
  isComposing,
}: KeyboardEvent): boolean {
  const isTouchDevice = matchMedia('(pointer: coarse)').matches;
  // Safari clears `isComposing` before the Enter that confirms a composition.
  const isConsumedByIme = isComposing || keyCode === IME_KEY_CODE;
  return key === 'Enter' && !shiftKey && !isConsumedByIme && !isTouchDevice;
}

/** Grows with its text. On a desktop, Enter submits and Shift+Enter adds a line. */
export function MultilineInput({
  inputProps,
  onSubmitKey,
}: MultilineInputProps): ReactNode {
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (isSubmitKey(event.nativeEvent as KeyboardEvent)) {
      event.preventDefault();
      onSubmitKey();
    }
  }

  return (
    <TextInput
      multiline
      {...inputProps}
      onKeyPress={handleKeyPress}
      style={[inputProps.style, AUTO_GROW_STYLE]}
    />
  );
}
