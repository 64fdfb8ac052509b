import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { useQuery } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';
import { useTRPC } from '../../../state/connection/trpc';
import { UnblockSheet } from './block-sheet';
import { MemberActionList } from './member-action-list';

export function BlockedMembersScreen(): ReactNode {
  const trpc = useTRPC();
  const query = useQuery(trpc.moderation.listBlockedMembers.queryOptions());
  const [selectedMember, setSelectedMember] = useState<MemberSummary | null>(
    null,
  );

  return (
    <Screen title="Blocked members">
      <MemberActionList
        query={query}
        actionLabel="Unblock"
        onAction={setSelectedMember}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title="You haven't blocked anyone"
            message="To block a member, open the menu on their wheel or in your messages with them."
          />
        }
      />
      {selectedMember && (
        <UnblockSheet
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Screen>
  );
}
