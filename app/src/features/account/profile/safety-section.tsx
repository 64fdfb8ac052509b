import type { PrivacySettings } from '@book-lovers/core/members/profile';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import Star from 'lucide-react-native/icons/star';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MenuRow } from '../../../ui/controls/list-row';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { useTRPCClient } from '../../../state/connection/trpc';
import { useCurrentMember } from '../../../state/session/use-current-member';
import { usePreference } from './use-preference';

function usePrivacySetting(
  name: keyof PrivacySettings,
): [value: boolean, setValue: (value: boolean) => void] {
  const api = useTRPCClient();
  return usePreference(useCurrentMember()[name], (value) =>
    api.members.updatePrivacy.mutate({ [name]: value }),
  );
}

export function SafetySection(): ReactNode {
  const navigation = useNavigation();
  const member = useCurrentMember();
  const [showsRatings, setShowsRatings] = usePrivacySetting('showsRatings');
  const [isDiscoverable, setIsDiscoverable] =
    usePrivacySetting('isDiscoverable');
  const [isAllowed, setIsAllowed] = usePrivacySetting('allowsNewConversations');

  return (
    <View>
      <SectionHeading title="Privacy and safety" />
      <SwitchRow
        icon={Star}
        label="Show my ratings"
        description="Members see your stars, and they count in matches and averages."
        value={showsRatings}
        onValueChange={setShowsRatings}
      />
      <SwitchRow
        icon={UserSearch}
        label="Let members find and follow me"
        description="They can search for your name and see what you start and finish."
        value={isDiscoverable}
        onValueChange={setIsDiscoverable}
      />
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
        description="With our terms and privacy policy"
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
