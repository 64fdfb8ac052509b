import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../../shell/routes';
import { Button } from '../../../ui/controls/button';
import { StepHeading } from '../../../ui/layout/step-heading';
import { SignOutSheet } from '../profile/sign-out-sheet';
import { AgreementScreen } from './agreement-screen';

/** Shown once to a member who joined before there were terms. */
export function AcceptTermsScreen({
  navigation,
}: ScreenProps<'AcceptTerms'>): ReactNode {
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);

  return (
    <AgreementScreen
      submitLabel="Continue"
      exitButtons={
        <>
          <Button
            variant="plain"
            label="Sign out"
            onPress={() => setIsSignOutSheetOpen(true)}
          />
          <Button
            variant="plain"
            label="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </>
      }
    >
      <StepHeading
        title="Before you carry on"
        message="We now have terms of use, and we ask every member to agree to them once."
      />
      {isSignOutSheetOpen && (
        <SignOutSheet onClose={() => setIsSignOutSheetOpen(false)} />
      )}
    </AgreementScreen>
  );
}
