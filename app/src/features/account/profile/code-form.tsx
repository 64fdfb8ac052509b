import {
  extractSignInCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@book-lovers/core/members/sign-in';
import type { UseMutationResult } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../data/api/api-error';
import { Button } from '../../../ui/controls/button';
import { TextField } from '../../../ui/forms/text-field';
import { Notice } from '../../../ui/layout/notice';
import { StepHeading } from '../../../ui/layout/step-heading';

// On Android, React Native maps 'one-time-code' to SMS codes.
const AUTOFILL_HINT = Platform.OS === 'android' ? 'email-otp' : 'one-time-code';

const styles = StyleSheet.create({
  codeInput: {
    fontSize: 28,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    letterSpacing: 8,
    textAlign: 'center',
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

interface CodeFormProps {
  email: string;
  /** Takes the address. */
  requestCode: UseMutationResult<void, Error, string>;
  /** Takes the code. */
  verifyCode: UseMutationResult<void, Error, string>;
  onChangeAddress: () => void;
  children?: ReactNode;
}

/** Asks for a mailed code, at sign-in or for a change of address. */
export function CodeForm({
  email,
  requestCode,
  verifyCode,
  onChangeAddress,
  children,
}: CodeFormProps): ReactNode {
  const [code, setCode] = useState('');

  function submitCode(digits: string): void {
    if (digits.length === SIGN_IN_CODE_LENGTH && !verifyCode.isPending) {
      requestCode.reset();
      verifyCode.mutate(digits);
    }
  }

  function changeCode(text: string): void {
    const digits = extractSignInCode(text);
    setCode(digits);
    // A ninth keystroke leaves the code unchanged, and must not use an attempt.
    if (digits !== code) {
      submitCode(digits);
    }
  }

  function resendCode(): void {
    setCode('');
    verifyCode.reset();
    requestCode.mutate(email);
  }

  return (
    <>
      <StepHeading
        title="Check your mail"
        message={`We sent a code to\n${email}`}
      />
      <TextField
        label="Sign-in code"
        hint={`It has ${SIGN_IN_CODE_LENGTH} digits and works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
        error={verifyCode.error && getErrorMessage(verifyCode.error)}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        autoFocus
        autoComplete={AUTOFILL_HINT}
        inputMode="numeric"
        maxFontSizeMultiplier={1.2}
        selectTextOnFocus
        style={styles.codeInput}
      />
      <Button
        label="Continue"
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isBusy={verifyCode.isPending}
        onPress={() => submitCode(code)}
      />
      {requestCode.isSuccess && (
        <Notice icon={MailCheck} message="A new code is on its way." />
      )}
      {requestCode.error && (
        <Notice tone="error" message={getErrorMessage(requestCode.error)} />
      )}
      {children}
      <View style={styles.links}>
        <Button
          isCompact
          variant="plain"
          label="Send a new code"
          isBusy={requestCode.isPending}
          onPress={resendCode}
        />
        <Button
          isCompact
          variant="plain"
          label="Change address"
          onPress={onChangeAddress}
        />
      </View>
    </>
  );
}
