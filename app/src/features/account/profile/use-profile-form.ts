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

export function useProfileForm(defaultValues: Profile): ProfileForm {
  const showToast = useShowToast();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues,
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
  const submitForm = handleSubmit((profile) => updateProfile.mutate(profile));

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: updateProfile.isPending,
    isSaved: updateProfile.isSuccess,
    saveProfile: () => void submitForm(),
  };
}
