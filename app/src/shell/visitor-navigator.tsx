import type { ReactNode } from 'react';
import { InviteLandingScreen } from '../features/people/invites/invite-landing-screen';
import { ScanInviteScreen } from '../features/people/invites/scan-invite-screen';
import { SignInScreen } from '../features/account/sign-in/sign-in-screen';
import { WelcomeScreen } from '../features/account/sign-in/welcome-screen';
import { VISITOR_LINKING } from './linking';
import { NavigationRoot } from './navigation-root';
import { Stack, STACK_OPTIONS } from './stack';

export function VisitorNavigator(): ReactNode {
  return (
    <NavigationRoot linking={VISITOR_LINKING}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="InviteLanding" component={InviteLandingScreen} />
        <Stack.Screen name="ScanInvite" component={ScanInviteScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
