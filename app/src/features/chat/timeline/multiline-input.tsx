import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export interface MultilineInputProps {
  inputProps: TextInputProps & { ref: Ref<TextInput> };
  /** Called on the web only: on a phone, Return adds a line. */
  onSubmitKey: () => void;
}

export function MultilineInput({ inputProps }: MultilineInputProps): ReactNode {
  return <TextInput multiline {...inputProps} />;
}
