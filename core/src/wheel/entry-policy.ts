import { ENTRY_STATES, type EntryState } from './wheel-entry';

interface StatePolicy {
  /** Other members can see the entry, unless it is private. */
  isVisibleToOthers: boolean;
  /** The entry counts as a shared book, unless it is private. */
  isShared: boolean;
  canFillFive: boolean;
  /** Otherwise the member gets the room's read-only preview. */
  canPostInRoom: boolean;
}

/** What each state allows. test/privacy/entry-policy.test.ts holds the SQL to it. */
export const ENTRY_POLICY: Record<EntryState, StatePolicy> = {
  pile: {
    isVisibleToOthers: true,
    isShared: false,
    canFillFive: false,
    canPostInRoom: false,
  },
  reading: {
    isVisibleToOthers: true,
    isShared: true,
    canFillFive: true,
    canPostInRoom: true,
  },
  shelf: {
    isVisibleToOthers: true,
    isShared: true,
    canFillFive: true,
    canPostInRoom: true,
  },
  stopped: {
    isVisibleToOthers: false,
    isShared: false,
    canFillFive: false,
    canPostInRoom: false,
  },
};

export function listStatesWith(permission: keyof StatePolicy): EntryState[] {
  return ENTRY_STATES.filter((state) => ENTRY_POLICY[state][permission]);
}

export function isEntryVisible(entry: {
  state: EntryState;
  isPrivate: boolean;
}): boolean {
  return ENTRY_POLICY[entry.state].isVisibleToOthers && !entry.isPrivate;
}
