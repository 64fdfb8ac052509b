import { inviteSchema } from '@book-lovers/core/members/invite-code';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../ui/controls/button';
import { FormField } from '../../../ui/forms/form-field';

interface InviteCodeFormProps {
  onFocus: () => void;
  onSubmit: (inviteCode: string) => void;
}

export function InviteCodeForm({
  onFocus,
  onSubmit,
}: InviteCodeFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { inviteCode: '' },
  });
  const submitForm = handleSubmit(({ inviteCode }) => onSubmit(inviteCode));

  return (
    <>
      <FormField
        control={control}
        name="inviteCode"
        label="Invite code or link"
        hint="Your friend finds it in their Profile."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onFocus={onFocus}
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Use invite" onPress={() => void submitForm()} />
    </>
  );
}
