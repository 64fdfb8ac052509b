import type { BookTables } from './tables/books';
import type { ActivityTables } from './tables/activity';
import type { CatalogueTables } from './tables/catalogue';
import type { ChatTables } from './tables/chat';
import type { DigestTables } from './tables/digests';
import type { ImportTables } from './tables/imports';
import type { MemberTables } from './tables/members';
import type { ModerationTables } from './tables/moderation';
import type { PeopleTables } from './tables/people';
import type { WheelTables } from './tables/wheel';

export type Schema = MemberTables &
  BookTables &
  WheelTables &
  ImportTables &
  PeopleTables &
  ActivityTables &
  CatalogueTables &
  ChatTables &
  ModerationTables &
  DigestTables;
