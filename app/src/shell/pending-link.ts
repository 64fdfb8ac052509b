import { getStateFromPath, type InitialState } from '@react-navigation/native';
import { MEMBER_LINKING, VISITOR_LINKING, type LinkRoutes } from './linking';

/** Where a members-only link leads that was opened while signed out. */
let pendingState: InitialState | undefined;

/** The visitor's routes. Any other link is kept until the member has signed in. */
export const DEFERRING_VISITOR_LINKING: LinkRoutes = {
  ...VISITOR_LINKING,
  getStateFromPath(path, options) {
    const visitorState = getStateFromPath(path, options);
    if (!visitorState) {
      pendingState = MEMBER_LINKING.getStateFromPath?.(
        path,
        MEMBER_LINKING.config,
      );
    }
    return visitorState;
  },
};

/** A new member's onboarding lies beneath the linked screen, so Back leads to it. */
export function getInitialMemberState(
  isNewMember: boolean,
): InitialState | undefined {
  if (!isNewMember) {
    return pendingState;
  }
  const linkedRoutes = pendingState?.routes.slice(1) ?? [];
  return {
    routes: [
      { name: 'Tabs' },
      { name: 'Onboarding' },
      ...linkedRoutes.filter(({ name }) => name !== 'Onboarding'),
    ],
  };
}

export function clearPendingLink(): void {
  pendingState = undefined;
}
