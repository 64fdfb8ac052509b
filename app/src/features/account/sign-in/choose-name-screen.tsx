import { useState, type ReactNode } from 'react';
import { useSignOut } from '../../../state/session/use-sign-out';
import { Button } from '../../../ui/controls/button';
import { StepHeading } from '../../../ui/layout/step-heading';
import { DeleteAccountSheet } from '../profile/delete-account-sheet';
import { ProfileFields } from '../profile/profile-fields';
import { useProfileForm } from '../profile/use-profile-form';
import { AgreementScreen } from './agreement-screen';

const EMPTY_PROFILE = { displayName: '', bio: '' };

export function ChooseNameScreen(): ReactNode {
  const form = useProfileForm(EMPTY_PROFILE);
  const signOut = useSignOut();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  return (
    <AgreementScreen
      submitLabel="Join"
      isBusy={form.isSaving}
      onAccepted={form.saveProfile}
      exitButtons={
        <>
          <Button variant="plain" label="Sign out" onPress={signOut} />
          <Button
            variant="plain"
            label="Delete account"
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        </>
      }
    >
      <StepHeading
        title="What shall we call you?"
        message="Members see your name beside your books. A pen name is fine."
      />
      <ProfileFields form={form} />
      {isDeleteSheetOpen && (
        <DeleteAccountSheet
          shouldEraseRoomMessages={false}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </AgreementScreen>
  );
}
