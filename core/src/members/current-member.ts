import type { DigestPreferences } from './digest-preferences';
import type { PrivacySettings } from './profile';

/** A member's own account. It is never sent to another member. */
export interface CurrentMember extends PrivacySettings {
  id: string;
  email: string;
  /** Null until the member has chosen a name. */
  displayName: string | null;
  bio: string;
  inviteCode: string;
  inviteLink: string;
  digest: DigestPreferences;
  hasAcceptedTerms: boolean;
  isAdmin: boolean;
}
