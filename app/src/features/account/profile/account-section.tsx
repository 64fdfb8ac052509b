import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Feather from 'lucide-react-native/icons/feather';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MenuRow } from '../../../ui/controls/list-row';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { useCurrentMember } from '../../../state/session/use-current-member';
import { OtherDevicesSheet } from './other-devices-sheet';
import { SignOutSheet } from './sign-out-sheet';

export function AccountSection(): ReactNode {
  const navigation = useNavigation();
  const { email } = useCurrentMember();
  const [sheet, setSheet] = useState<'signOut' | 'otherDevices' | null>(null);
  const closeSheet = (): void => setSheet(null);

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
        icon={AtSign}
        label="Change e-mail address"
        description={email}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      <MenuRow
        icon={MonitorSmartphone}
        label="Sign out other devices"
        trailing={null}
        onPress={() => setSheet('otherDevices')}
      />
      <MenuRow
        icon={LogOut}
        label="Sign out"
        trailing={null}
        onPress={() => setSheet('signOut')}
      />
      <MenuRow
        icon={Trash}
        label="Delete account"
        color="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      {sheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {sheet === 'otherDevices' && <OtherDevicesSheet onClose={closeSheet} />}
    </View>
  );
}
