import { profileSchema, type Profile } from '@book-lovers/core/members/profile';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';
import { getErrorMessage } from '../../../data/api/api-error';
import { useShowToast } from '../../../ui/overlays/toast';
import { useTRPC } from '../../../state/connection/trpc';
import { useSetCurrentMember } from '../../../state/session/use-current-member';

export interface ProfileForm {
  control: Control<Profile>;
  isDirty: boolean;
  isSaving: boolean;
  isSaved: boolean;
  saveProfile: () => void;
}

/** Leaves out unedited fields, which another device may have changed since. */
function selectChanges(
  savedProfile: Profile,
  { displayName, bio }: Profile,
): Partial<Profile> {
  return {
    ...(displayName !== savedProfile.displayName && { displayName }),
    ...(bio !== savedProfile.bio && { bio }),
  };
}

export function useProfileForm(savedProfile: Profile): ProfileForm {
  const showToast = useShowToast();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(profileSchema),
    values: savedProfile,
    resetOptions: { keepDirtyValues: true },
  });
  const updateProfile = useMutation(
    useTRPC().members.updateProfile.mutationOptions({
      onSuccess: useSetCurrentMember(),
      onError(error) {
        const message = getErrorMessage(error);
        if (error.data?.code === 'CONFLICT') {
          setError('displayName', { message }, { shouldFocus: true });
        } else {
          showToast({ message });
        }
      },
    }),
  );
  const submitForm = handleSubmit((profile) =>
    updateProfile.mutate(selectChanges(savedProfile, profile)),
  );

  return {
    control,
    // `keepDirtyValues` works only while `dirtyFields` is read.
    isDirty: Object.values(formState.dirtyFields).includes(true),
    isSaving: updateProfile.isPending,
    isSaved: updateProfile.isSuccess,
    saveProfile: () => void submitForm(),
  };
}
