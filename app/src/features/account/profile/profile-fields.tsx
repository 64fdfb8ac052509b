import {
  MAX_BIO_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
} from '@book-lovers/core/limits';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../ui/controls/avatar';
import { FormField } from '../../../ui/forms/form-field';
import { SPACING } from '../../../ui/theme';
import { useSession } from '../../../state/session/session-provider';
import type { ProfileForm } from './use-profile-form';

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', gap: SPACING.lg },
  nameField: { flex: 1 },
});

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  const { memberId } = useSession();
  const displayName = useWatch({ control: form.control, name: 'displayName' });

  return (
    <>
      <View style={styles.nameRow}>
        <Avatar member={{ id: memberId, displayName }} size={76} />
        <View style={styles.nameField}>
          <FormField
            control={form.control}
            name="displayName"
            label="Display name"
            lengthLimit={MAX_DISPLAY_NAME_LENGTH}
            autoCapitalize="words"
            textContentType="nickname"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </View>
      </View>
      <FormField
        control={form.control}
        name="bio"
        label="Short bio (optional)"
        placeholder="What do you love to read?"
        lengthLimit={MAX_BIO_LENGTH}
        multiline
      />
    </>
  );
}
