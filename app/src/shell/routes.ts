import type { EntryState } from '@book-lovers/core/wheel/wheel-entry';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  MyWheel: undefined;
  People: undefined;
  Rooms: undefined;
  Messages: undefined;
  Profile: undefined;
};

export type StackParams = {
  Welcome: undefined;
  SignIn: undefined;
  InviteLanding: { code: string };
  ScanInvite: undefined;
  ChooseName: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Onboarding: undefined;
  AddBook: { target?: EntryState } | undefined;
  ScanBook: undefined;
  Import: undefined;
  Export: undefined;
  Five: undefined;
  ShareFive: undefined;
  MemberWheel: { memberId: string };
  Room: { bookId: string };
  Thread: { memberId: string; draft?: string };
  EditProfile: undefined;
  InviteFriends: undefined;
  Feedback: undefined;
  HouseRules: undefined;
  BlockedMembers: undefined;
  DeleteAccount: undefined;
  Admin: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
