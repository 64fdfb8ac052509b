import { buildInviteLink } from '@book-lovers/core/members/invite-code';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../ui/button';
import { LoadingState } from '../../ui/loading-state';
import { Screen } from '../../ui/screen';
import { useTRPC } from '../connection/trpc';
import { useVisitorItem } from '../session/use-visitor-item';
import { InvalidInvite } from './invalid-invite';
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
  const check = useQuery(
    useTRPC().auth.checkInvite.queryOptions({ inviteCode }),
  );
  // An unchecked code is kept too, since sign-up validates it again.
  const isUsable = check.data?.isValid ?? check.isError;

  useEffect(() => {
    if (isUsable) {
      void saveInviteCode(inviteCode);
    }
  }, [inviteCode, isUsable, saveInviteCode]);

  if (check.isPending) {
    return <LoadingState />;
  }
  if (!isUsable) {
    return <InvalidInvite />;
  }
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
