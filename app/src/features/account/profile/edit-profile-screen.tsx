import { useEffect, type ReactNode } from 'react';
import type { ScreenProps } from '../../../shell/routes';
import { Button } from '../../../ui/controls/button';
import { Screen } from '../../../ui/layout/screen';
import { UnsavedTextGuard } from '../../../ui/forms/unsaved-text-guard';
import { OfflineNotice } from '../../../components/offline-notice';
import {
  useCurrentMember,
  useRefreshCurrentMember,
} from '../../../state/session/use-current-member';
import { ProfileFields } from './profile-fields';
import { useProfileForm } from './use-profile-form';

export function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>): ReactNode {
  const { displayName, bio } = useCurrentMember();
  useRefreshCurrentMember();
  const form = useProfileForm({ displayName, bio });

  // An effect, so that the guard is inactive before the screen is removed.
  useEffect(() => {
    if (form.isSaved) {
      navigation.goBack();
    }
  }, [form.isSaved, navigation]);

  return (
    <Screen
      title="Edit profile"
      isScrollable
      footer={
        <Button
          label="Save"
          isBusy={form.isSaving}
          onPress={form.saveProfile}
        />
      }
    >
      <OfflineNotice detail="You can save later." />
      <ProfileFields form={form} />
      <UnsavedTextGuard isActive={form.isDirty && !form.isSaved} />
    </Screen>
  );
}
