import { describeSuspension } from '@book-lovers/core/members/sign-in';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ScreenProps } from '../../../shell/routes';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { Text } from '../../../ui/controls/text';
import { SCREEN_MARGIN, SPACING } from '../../../ui/theme';
import { useContentWidth } from '../../../ui/layout/use-content-width';
import { useSessionStore } from '../../../state/session/session-provider';
import { usePublicConfig } from '../../../state/session/use-public-config';
import { TermsAndPrivacyLinks } from '../profile/page-links';
import { WelcomeArt } from './welcome-art';

/** Below this width, the full-size headline needs a third line. */
const NARROW_WIDTH = 360;

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingVertical: SPACING.lg },
  section: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});

function SuspensionNotice(): ReactNode {
  return (
    <Notice message={describeSuspension(usePublicConfig()?.contactEmail)} />
  );
}

/** Says why the last session ended, or else what the app is. */
function WelcomeMessage(): ReactNode {
  const { endReason } = useStore(useSessionStore().state);
  switch (endReason) {
    case 'expired':
      return (
        <Notice message="You've been signed out. Sign in again to pick up where you left off." />
      );
    case 'suspended':
      return <SuspensionNotice />;
    case 'deleted':
      return (
        <Notice message="Your account is deleted. Thank you for reading with us." />
      );
    case 'signedOut':
    case null:
      return (
        <Text color="textMuted" align="center">
          No photos, no swiping. Keep your reading on one wheel, and see who
          shares your taste.
        </Text>
      );
  }
}

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactNode {
  const isNarrow = useContentWidth() < NARROW_WIDTH;

  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <Text variant="overline" color="shelf" align="center">
          Book Lovers Social
        </Text>
        <WelcomeArt />
        <View style={styles.section}>
          <Text
            role="heading"
            variant={isNarrow ? 'heading' : 'title'}
            align="center"
          >
            Meet people through the books you love
          </Text>
          <WelcomeMessage />
        </View>
        <View style={styles.section}>
          <Button
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            label="I have an invite"
            variant="secondary"
            onPress={() => navigation.navigate('ScanInvite')}
          />
          <View>
            <Text variant="caption" color="textMuted" align="center">
              Members only. No ads, no tracking.
            </Text>
            <TermsAndPrivacyLinks />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
