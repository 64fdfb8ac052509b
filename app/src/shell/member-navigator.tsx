import type { ReactNode } from 'react';
import { CatalogueProvider } from '../features/catalogue/catalogue-provider';
import { ChatProvider } from '../features/chat/chat-provider';
import { AddBookScreen } from '../features/add-book/add-book-screen';
import { ScanBookScreen } from '../features/add-book/scan-book-screen';
import { AdminScreen } from '../features/admin/admin-screen';
import { ExportScreen } from '../features/export/export-screen';
import { FiveScreen } from '../features/five/five-screen';
import { ShareFiveScreen } from '../features/five/share-five-screen';
import { ImportScreen } from '../features/import/import-screen';
import { InviteFriendsScreen } from '../features/invites/invite-friends-screen';
import { InviteLandingScreen } from '../features/invites/invite-landing-screen';
import { ScanInviteScreen } from '../features/invites/scan-invite-screen';
import { MemberWheelScreen } from '../features/member-wheel/member-wheel-screen';
import { ThreadScreen } from '../features/messages/thread-screen';
import { OnboardingScreen } from '../features/onboarding/onboarding-screen';
import { DeleteAccountScreen } from '../features/profile/delete-account-screen';
import { EditProfileScreen } from '../features/profile/edit-profile-screen';
import { FeedbackScreen } from '../features/profile/feedback-screen';
import { HouseRulesScreen } from '../features/profile/house-rules-screen';
import { RoomScreen } from '../features/rooms/room-screen';
import { BlockedMembersScreen } from '../features/safety/blocked-members-screen';
import { PileReview } from '../features/pile-review/pile-review';
import { WheelProvider } from '../features/wheel-store/wheel-provider';
import { MEMBER_LINKING } from './linking';
import { NavigationRoot } from './navigation-root';
import { Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './tab-navigator';

export function MemberNavigator({
  isNewMember,
}: {
  isNewMember: boolean;
}): ReactNode {
  const initialState = isNewMember
    ? { routes: [{ name: 'Tabs' }, { name: 'Onboarding' }] }
    : undefined;

  return (
    <NavigationRoot linking={MEMBER_LINKING} initialState={initialState}>
      <CatalogueProvider>
        <WheelProvider>
          <ChatProvider>
            <Stack.Navigator screenOptions={STACK_OPTIONS}>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen
                name="Onboarding"
                component={OnboardingScreen}
                // A swipe would leave every step at once.
                options={{ gestureEnabled: false }}
              />
              <Stack.Screen name="AddBook" component={AddBookScreen} />
              <Stack.Screen name="ScanBook" component={ScanBookScreen} />
              <Stack.Screen name="Import" component={ImportScreen} />
              <Stack.Screen name="Export" component={ExportScreen} />
              <Stack.Screen name="Five" component={FiveScreen} />
              <Stack.Screen name="ShareFive" component={ShareFiveScreen} />
              <Stack.Screen
                name="MemberWheel"
                component={MemberWheelScreen}
                // From iOS 26, a swipe anywhere goes back, even on the wheel.
                options={{ fullScreenGestureEnabled: false }}
              />
              <Stack.Screen name="Room" component={RoomScreen} />
              <Stack.Screen name="Thread" component={ThreadScreen} />
              <Stack.Screen name="EditProfile" component={EditProfileScreen} />
              <Stack.Screen
                name="InviteFriends"
                component={InviteFriendsScreen}
              />
              <Stack.Screen
                name="InviteLanding"
                component={InviteLandingScreen}
              />
              <Stack.Screen name="ScanInvite" component={ScanInviteScreen} />
              <Stack.Screen name="Feedback" component={FeedbackScreen} />
              <Stack.Screen name="HouseRules" component={HouseRulesScreen} />
              <Stack.Screen
                name="BlockedMembers"
                component={BlockedMembersScreen}
              />
              <Stack.Screen
                name="DeleteAccount"
                component={DeleteAccountScreen}
              />
              <Stack.Screen name="Admin" component={AdminScreen} />
            </Stack.Navigator>
            <PileReview />
          </ChatProvider>
        </WheelProvider>
      </CatalogueProvider>
    </NavigationRoot>
  );
}
