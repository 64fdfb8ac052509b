import type { LinkingOptions } from '@react-navigation/native';
import { clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import type { StackParams } from './routes';

/** Each sign-in and sign-out mounts a navigator, which must not reopen the link. */
function consumeLaunchUrl(): string | null {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

/** Ignored on the web, where React Navigation reads the address bar. */
const PHONE_OPTIONS = {
  prefixes: [createURL('/')],
  getInitialURL: consumeLaunchUrl,
};

// `initialRouteName` gives a deep-linked screen somewhere to go back to.

export const VISITOR_LINKING: LinkingOptions<StackParams> = {
  ...PHONE_OPTIONS,
  config: {
    initialRouteName: 'Welcome',
    screens: {
      Welcome: '',
      SignIn: 'sign-in',
      ScanInvite: 'invite',
      InviteLanding: 'invite/:code',
    },
  },
};

export const UNNAMED_MEMBER_LINKING: LinkingOptions<StackParams> = {
  ...PHONE_OPTIONS,
  config: { screens: { ChooseName: 'join' } },
};

export const MEMBER_LINKING: LinkingOptions<StackParams> = {
  ...PHONE_OPTIONS,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          MyWheel: '',
          People: 'people',
          Rooms: 'rooms',
          Messages: 'messages',
          Profile: 'profile',
        },
      },
      Onboarding: 'start',
      AddBook: 'add',
      ScanBook: 'scan',
      Import: 'import',
      Export: 'export',
      Five: 'five',
      ShareFive: 'five/share',
      MemberWheel: 'people/:memberId',
      Room: 'rooms/:bookId',
      Thread: 'messages/:memberId',
      EditProfile: 'profile/edit',
      InviteFriends: 'profile/invite',
      InviteLanding: 'invite/:code',
      ScanInvite: 'profile/scan-invite',
      Feedback: 'profile/feedback',
      HouseRules: 'profile/house-rules',
      BlockedMembers: 'profile/blocked',
      DeleteAccount: 'profile/delete',
      Admin: 'admin',
    },
  },
};
