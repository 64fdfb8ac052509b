import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@book-lovers/core/members/sign-in';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useState, type ReactNode } from 'react';
import { useVisitorItem } from '../../../state/session/use-visitor-item';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen(): ReactNode {
  const [openedAtMs] = useState(Date.now);
  const [codeRequest] = useVisitorItem('codeRequest');
  if (codeRequest === undefined) {
    return null;
  }

  const isAwaitingCode =
    codeRequest !== null &&
    differenceInMinutes(openedAtMs, codeRequest.requestedAtMs) <
      SIGN_IN_CODE_LIFETIME_MINUTES;

  return isAwaitingCode ? (
    <CodeStep email={codeRequest.email} />
  ) : (
    <EmailStep />
  );
}
