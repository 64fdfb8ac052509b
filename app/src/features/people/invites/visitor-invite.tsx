import { buildInviteLink } from '@book-lovers/core/members/invite-code';
import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { Screen } from '../../../ui/layout/screen';
import { useVisitorItem } from '../../../state/session/use-visitor-item';
import { Invitation } from './invitation';

function openInPhoneApp(inviteCode: string): void {
  const scheme = String(Constants.expoConfig?.scheme);
  void openURL(buildInviteLink(`${scheme}://`, inviteCode));
}

export function VisitorInvite({
  inviteCode,
}: {
  inviteCode: string;
}): ReactNode {
  const navigation = useNavigation();
  const [, saveInviteCode] = useVisitorItem('inviteCode');

  useEffect(() => {
    void saveInviteCode(inviteCode);
  }, [inviteCode, saveInviteCode]);

  return (
    <Screen
      title=""
      isScrollable
      footer={
        <Button
          label="Accept and sign in"
          onPress={() =>
            navigation.navigate('SignIn', undefined, { pop: true })
          }
        />
      }
    >
      <Invitation
        inviteCode={inviteCode}
        message="A friend has saved you a seat. Members here meet through the books they love."
      />
      {Platform.OS === 'web' && (
        <Button
          variant="plain"
          label="Have the app? Open it there"
          onPress={() => openInPhoneApp(inviteCode)}
        />
      )}
    </Screen>
  );
}
