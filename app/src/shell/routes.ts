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
  AcceptTerms: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Onboarding: undefined;
  AddBook: { target?: EntryState; fiveSlot?: number } | undefined;
  ScanBook: undefined;
  Import: undefined;
  Export: undefined;
  Five: undefined;
  ShareFive: undefined;
  MemberWheel: { memberId: string };
  Room: { bookId: string; draft?: string; messageId?: string };
  Conversation: { memberId: string; draft?: string };
  /** `bookKey` is a book's id, or the work key of a catalogue book. */
  BookPage: { bookKey: string };
  Suggestions: undefined;
  Activity: undefined;
  Following: undefined;
  ChooseFive: undefined;
  Group: { groupId: string; messageId?: string };
  NewGroup: { bookId?: string; inviteeIds?: string[] } | undefined;
  MyReading: undefined;
  ShareYear: { year: number };
  RecentlyRemoved: undefined;
  ChangeEmail: undefined;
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
