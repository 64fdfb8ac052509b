import type { ReactNode } from 'react';
import { DeleteAccountScreen } from '../features/account/profile/delete-account-screen';
import { AcceptTermsScreen } from '../features/account/sign-in/accept-terms-screen';
import { ChooseNameScreen } from '../features/account/sign-in/choose-name-screen';
import { ExportScreen } from '../features/books/export/export-screen';
import { useSessionState } from '../state/session/session-provider';
import { WheelProvider } from '../state/wheel/wheel-provider';
import { UNNAMED_MEMBER_LINKING } from './linking';
import { MemberNavigator } from './member-navigator';
import { NavigationRoot } from './navigation-root';
import { Stack, STACK_OPTIONS } from './stack';
import { VisitorNavigator } from './visitor-navigator';

/** Has no linking, so the address that the member opened is still there afterwards. */
function TermsNavigator(): ReactNode {
  return (
    <NavigationRoot>
      <WheelProvider>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="AcceptTerms" component={AcceptTermsScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
        </Stack.Navigator>
      </WheelProvider>
    </NavigationRoot>
  );
}

export function RootNavigator(): ReactNode {
  const { session, isNewMember } = useSessionState();
  if (!session) {
    return <VisitorNavigator />;
  }
  if (session.isNamed) {
    return session.hasAcceptedTerms ? (
      <MemberNavigator isNewMember={isNewMember} />
    ) : (
      <TermsNavigator />
    );
  }
  return (
    <NavigationRoot linking={UNNAMED_MEMBER_LINKING}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="ChooseName" component={ChooseNameScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
