import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MenuRow } from '../../../ui/controls/list-row';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { useTRPCClient } from '../../../state/connection/trpc';
import { useCurrentMember } from '../../../state/session/use-current-member';
import { usePreference } from './use-preference';

export function SafetySection(): ReactNode {
  const navigation = useNavigation();
  const api = useTRPCClient();
  const member = useCurrentMember();
  const [isAllowed, setIsAllowed] = usePreference(
    member.allowsNewConversations,
    (allowsNewConversations) =>
      api.members.updatePrivacy.mutate({ allowsNewConversations }),
  );

  return (
    <View>
      <SectionHeading title="Safety" />
      <SwitchRow
        icon={MessageCircleOff}
        label="No new conversations"
        description="Only people you already talk with can message you."
        value={!isAllowed}
        onValueChange={(isRefused) => setIsAllowed(!isRefused)}
      />
      <MenuRow
        icon={Ban}
        label="Blocked members"
        onPress={() => navigation.navigate('BlockedMembers')}
      />
      <MenuRow
        icon={ScrollText}
        label="House rules and contact"
        onPress={() => navigation.navigate('HouseRules')}
      />
      {member.isAdmin && (
        <MenuRow
          icon={Shield}
          label="Admin"
          onPress={() => navigation.navigate('Admin')}
        />
      )}
    </View>
  );
}
