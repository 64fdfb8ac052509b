import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { Screen } from '../../../ui/layout/screen';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { StepHeading } from '../../../ui/layout/step-heading';
import { DeleteAccountSheet } from '../profile/delete-account-sheet';
import { HouseRules } from '../profile/house-rules';
import { ProfileFields } from '../profile/profile-fields';
import { useProfileForm } from '../profile/use-profile-form';
import { useSignOut } from '../../../state/session/use-sign-out';

const EMPTY_PROFILE = { displayName: '', bio: '' };

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
});

export function ChooseNameScreen(): ReactNode {
  const form = useProfileForm(EMPTY_PROFILE);
  const signOut = useSignOut();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  return (
    <Screen
      isScrollable
      footer={
        <Button
          label="Join"
          isBusy={form.isSaving}
          onPress={form.saveProfile}
        />
      }
    >
      <StepHeading
        title="What shall we call you?"
        message="Members see your name beside your books. A pen name is fine."
      />
      <ProfileFields form={form} />
      <View>
        <SectionHeading title="House rules" />
        <HouseRules />
      </View>
      <View style={styles.links}>
        <Button variant="plain" label="Sign out" onPress={signOut} />
        <Button
          variant="plain"
          label="Delete account"
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </View>
      {isDeleteSheetOpen && (
        <DeleteAccountSheet
          shouldEraseRoomMessages={false}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
