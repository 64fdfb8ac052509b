import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackParams } from './routes';

const prefixes = [createURL('/')];

// `initialRouteName` gives a deep-linked screen somewhere to go back to.

export const VISITOR_LINKING: LinkingOptions<StackParams> = {
  prefixes,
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
  prefixes,
  config: { screens: { ChooseName: 'join' } },
};

export const MEMBER_LINKING: LinkingOptions<StackParams> = {
  prefixes,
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
