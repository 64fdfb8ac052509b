import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../ui/controls/avatar';
import { IconButton } from '../../../ui/controls/icon-button';
import { Screen } from '../../../ui/layout/screen';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { FiveRow } from '../../../components/five-row';
import { OfflineNotice } from '../../../components/offline-notice';
import { InviteSection } from '../../people/invites/invite-section';
import {
  useCurrentMember,
  useRefreshCurrentMember,
} from '../../../state/session/use-current-member';
import { AccountSection } from './account-section';
import { BooksSection } from './books-section';
import { DigestSection } from './digest-section';
import { SafetySection } from './safety-section';

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  five: { gap: SPACING.md },
  name: { flex: 1, minWidth: 0 },
});

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const member = useCurrentMember();
  const { refreshMember } = useRefreshCurrentMember();

  return (
    <Screen
      title="Profile"
      isScrollable
      onRefresh={refreshMember}
      actions={
        <IconButton
          label="Edit profile"
          icon={Pencil}
          onPress={() => navigation.navigate('EditProfile')}
        />
      }
    >
      <OfflineNotice />
      <View style={styles.identity}>
        <Avatar member={member} size={60} />
        <Text variant="heading" style={styles.name}>
          {member.displayName}
        </Text>
      </View>
      {member.bio !== '' && (
        <Text variant="quote" color="textMuted">
          {member.bio}
        </Text>
      )}
      <View style={styles.five}>
        <SectionHeading title="My five" />
        <FiveRow />
      </View>
      <InviteSection />
      <BooksSection />
      <DigestSection />
      <SafetySection />
      <AccountSection />
    </Screen>
  );
}
