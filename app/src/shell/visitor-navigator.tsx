import { useEffect, type ReactNode } from 'react';
import { InviteLandingScreen } from '../features/people/invites/invite-landing-screen';
import { ScanInviteScreen } from '../features/people/invites/scan-invite-screen';
import { SignInScreen } from '../features/account/sign-in/sign-in-screen';
import { WelcomeScreen } from '../features/account/sign-in/welcome-screen';
import { useSessionStore } from '../state/session/session-provider';
import { NavigationRoot } from './navigation-root';
import { clearPendingLink, DEFERRING_VISITOR_LINKING } from './pending-link';
import { Stack, STACK_OPTIONS } from './stack';

export function VisitorNavigator(): ReactNode {
  const { endReason } = useSessionStore().state.getState();

  // When a session ends, a browser's address is the last screen, not a link.
  useEffect(() => {
    if (endReason !== null) {
      clearPendingLink();
    }
  }, [endReason]);

  return (
    <NavigationRoot linking={DEFERRING_VISITOR_LINKING}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="InviteLanding" component={InviteLandingScreen} />
        <Stack.Screen name="ScanInvite" component={ScanInviteScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
