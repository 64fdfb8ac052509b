import { useNavigation } from '@react-navigation/native';
import Feather from 'lucide-react-native/icons/feather';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MenuRow } from '../../../ui/controls/list-row';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { useCurrentMember } from '../../../state/session/use-current-member';
import { SignOutSheet } from './sign-out-sheet';

export function AccountSection(): ReactNode {
  const navigation = useNavigation();
  const { email } = useCurrentMember();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);

  return (
    <View>
      <SectionHeading title="Account" />
      <MenuRow
        icon={Feather}
        label="Send feedback"
        description="This is an early version. Help shape it."
        onPress={() => navigation.navigate('Feedback')}
      />
      <MenuRow
        icon={LogOut}
        label="Sign out"
        description={email}
        trailing={null}
        onPress={() => setIsSignOutSheetOpen(true)}
      />
      <MenuRow
        icon={Trash}
        label="Delete account"
        color="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      {isSignOutSheetOpen && (
        <SignOutSheet onClose={() => setIsSignOutSheetOpen(false)} />
      )}
    </View>
  );
}
