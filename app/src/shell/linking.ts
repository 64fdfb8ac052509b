import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type { StackParams } from './routes';

export type LinkRoutes = Pick<
  LinkingOptions<StackParams>,
  'config' | 'getStateFromPath'
>;

const UUID_PATTERN = '[0-9a-f-]{36}';

/**
 * Puts the screen of `/rooms` beneath that of `/rooms/:bookId`, so that Back
 * leads there after a reload. An unknown address falls back to that parent.
 */
const getStateWithParent: typeof getStateFromPath = (path, options) => {
  const firstSegment = path.split('/').find(Boolean) ?? '';
  const parentState = getStateFromPath(`/${firstSegment}`, options);
  const state = getStateFromPath(path, options);
  const route = state?.routes.at(-1);
  if (!parentState || !route) {
    return state ?? parentState;
  }
  const parentRoutes = parentState.routes.filter(
    ({ name }) => name !== route.name,
  );
  return { routes: [...parentRoutes, route] };
};

// `initialRouteName` gives a deep-linked screen somewhere to go back to.

export const VISITOR_LINKING: LinkRoutes = {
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

export const UNNAMED_MEMBER_LINKING: LinkRoutes = {
  config: { screens: { ChooseName: 'join' } },
};

export const MEMBER_LINKING: LinkRoutes = {
  getStateFromPath: getStateWithParent,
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
      MemberWheel: `people/:memberId(${UUID_PATTERN})`,
      Room: `rooms/:bookId(${UUID_PATTERN})`,
      Conversation: `messages/:memberId(${UUID_PATTERN})`,
      BookPage: 'books/:bookKey',
      Suggestions: 'people/suggestions',
      Activity: 'people/activity',
      Following: 'people/following',
      ChooseFive: 'choose-five',
      Group: `groups/:groupId(${UUID_PATTERN})`,
      NewGroup: {
        path: 'rooms/new-group',
        parse: { inviteeIds: (ids: string) => ids.split(',') },
      },
      MyReading: 'profile/reading',
      ShareYear: {
        path: 'profile/reading/:year([0-9]{4})',
        parse: { year: Number },
      },
      RecentlyRemoved: 'profile/removed',
      ChangeEmail: 'profile/email',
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
