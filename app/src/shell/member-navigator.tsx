import { useEffect, useState, type ReactNode } from 'react';
import { CatalogueProvider } from '../state/catalogue/catalogue-provider';
import { ChatProvider } from '../state/chat/chat-provider';
import { AddBookScreen } from '../features/books/add-book/add-book-screen';
import { ScanBookScreen } from '../features/books/add-book/scan-book-screen';
import { AdminScreen } from '../features/admin/admin-screen';
import { ExportScreen } from '../features/books/export/export-screen';
import { FiveScreen } from '../features/wheel/five/five-screen';
import { ShareFiveScreen } from '../features/wheel/five/share-five-screen';
import { ImportScreen } from '../features/books/import/import-screen';
import { InviteFriendsScreen } from '../features/people/invites/invite-friends-screen';
import { InviteLandingScreen } from '../features/people/invites/invite-landing-screen';
import { ScanInviteScreen } from '../features/people/invites/scan-invite-screen';
import { MemberWheelScreen } from '../features/wheel/member-wheel/member-wheel-screen';
import { ConversationScreen } from '../features/chat/conversations/conversation-screen';
import { OnboardingScreen } from '../features/account/onboarding/onboarding-screen';
import { DeleteAccountScreen } from '../features/account/profile/delete-account-screen';
import { EditProfileScreen } from '../features/account/profile/edit-profile-screen';
import { FeedbackScreen } from '../features/account/profile/feedback-screen';
import { HouseRulesScreen } from '../features/account/profile/house-rules-screen';
import { RoomScreen } from '../features/chat/rooms/room-screen';
import { BlockedMembersScreen } from '../features/people/safety/blocked-members-screen';
import { PileReview } from '../features/wheel/pile-review/pile-review';
import { WheelProvider } from '../state/wheel/wheel-provider';
import { BookPageScreen } from '../features/books/book-page/book-page-screen';
import { SuggestionsScreen } from '../features/books/suggestions/suggestions-screen';
import { ActivityScreen } from '../features/people/activity/activity-screen';
import { FollowingScreen } from '../features/people/following/following-screen';
import { ChooseFiveScreen } from '../features/account/onboarding/choose-five-screen';
import { GroupScreen } from '../features/chat/groups/group-screen';
import { NewGroupScreen } from '../features/chat/groups/new-group-screen';
import { MyReadingScreen } from '../features/wheel/statistics/my-reading-screen';
import { ShareYearScreen } from '../features/wheel/statistics/share-year-screen';
import { RecentlyRemovedScreen } from '../features/wheel/my-wheel/recently-removed-screen';
import { ChangeEmailScreen } from '../features/account/profile/change-email-screen';
import { MEMBER_LINKING } from './linking';
import { NavigationRoot } from './navigation-root';
import { clearPendingLink, getInitialMemberState } from './pending-link';
import { Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './tab-navigator';

export function MemberNavigator({
  isNewMember,
}: {
  isNewMember: boolean;
}): ReactNode {
  const [initialState] = useState(() => getInitialMemberState(isNewMember));
  useEffect(clearPendingLink, []);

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
              <Stack.Screen
                name="Conversation"
                component={ConversationScreen}
              />
              <Stack.Screen name="BookPage" component={BookPageScreen} />
              <Stack.Screen name="Suggestions" component={SuggestionsScreen} />
              <Stack.Screen name="Activity" component={ActivityScreen} />
              <Stack.Screen name="Following" component={FollowingScreen} />
              <Stack.Screen name="ChooseFive" component={ChooseFiveScreen} />
              <Stack.Screen name="Group" component={GroupScreen} />
              <Stack.Screen name="NewGroup" component={NewGroupScreen} />
              <Stack.Screen name="MyReading" component={MyReadingScreen} />
              <Stack.Screen name="ShareYear" component={ShareYearScreen} />
              <Stack.Screen
                name="RecentlyRemoved"
                component={RecentlyRemovedScreen}
              />
              <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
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
