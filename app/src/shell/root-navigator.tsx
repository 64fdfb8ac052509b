import type { ReactNode } from 'react';
import { useSessionState } from '../state/session/session-provider';
import { ChooseNameScreen } from '../features/account/sign-in/choose-name-screen';
import { UNNAMED_MEMBER_LINKING } from './linking';
import { MemberNavigator } from './member-navigator';
import { NavigationRoot } from './navigation-root';
import { Stack, STACK_OPTIONS } from './stack';
import { VisitorNavigator } from './visitor-navigator';

export function RootNavigator(): ReactNode {
  const { session, isNewMember } = useSessionState();
  if (!session) {
    return <VisitorNavigator />;
  }
  if (session.isNamed) {
    return <MemberNavigator isNewMember={isNewMember} />;
  }
  return (
    <NavigationRoot linking={UNNAMED_MEMBER_LINKING}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="ChooseName" component={ChooseNameScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
