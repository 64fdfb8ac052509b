import {
  extractSignInCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@book-lovers/core/members/sign-in';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../data/api/api-error';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { StepHeading } from '../../../ui/layout/step-heading';
import { TextField } from '../../../ui/forms/text-field';
import { useVisitorItem } from '../../../state/session/use-visitor-item';
import { InviteStatus } from './invite-status';
import { useRequestCode } from './use-request-code';
import { useVerifyCode } from './use-verify-code';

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

export function CodeStep({ email }: { email: string }): ReactNode {
  const [code, setCode] = useState('');
  const [, setCodeRequest] = useVisitorItem('codeRequest');
  const verifyCode = useVerifyCode(email);
  const requestCode = useRequestCode();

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
    <Screen title="Sign in" isScrollable>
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
      <InviteStatus />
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
          onPress={() => void setCodeRequest(null)}
        />
      </View>
    </Screen>
  );
}
