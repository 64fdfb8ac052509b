import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@book-lovers/core/members/sign-in';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useState, type ReactNode } from 'react';
import { useVisitorItem } from '../../../state/session/use-visitor-item';
import { EmailFormScreen } from '../profile/email-form-screen';
import { CodeStep } from './code-step';
import { InviteStatus } from './invite-status';
import { useRequestCode } from './use-request-code';

export function SignInScreen(): ReactNode {
  const [openedAtMs] = useState(Date.now);
  const [previousEmail, setPreviousEmail] = useState('');
  const [codeRequest, setCodeRequest] = useVisitorItem('codeRequest');
  const requestCode = useRequestCode();
  if (codeRequest === undefined) {
    return null;
  }

  const isAwaitingCode =
    codeRequest !== null &&
    differenceInMinutes(openedAtMs, codeRequest.requestedAtMs) <
      SIGN_IN_CODE_LIFETIME_MINUTES;

  return isAwaitingCode ? (
    <CodeStep
      email={codeRequest.email}
      onChangeAddress={() => {
        setPreviousEmail(codeRequest.email);
        void setCodeRequest(null);
      }}
    />
  ) : (
    <EmailFormScreen
      title="Sign in"
      heading="Come on in"
      message="New or returning, we'll mail you a code. There's no password to remember."
      label="E-mail address"
      defaultEmail={previousEmail}
      requestCode={requestCode}
    >
      <InviteStatus />
    </EmailFormScreen>
  );
}
