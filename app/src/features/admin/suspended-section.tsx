import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { useQuery } from '@tanstack/react-query';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../ui/layout/empty-state';
import { useTRPC } from '../../state/connection/trpc';
import { ConfirmActionSheet } from '../people/safety/confirm-action-sheet';
import { MemberActionList } from '../people/safety/member-action-list';
import { createRestoreAction } from './admin-actions';

export function SuspendedSection(): ReactNode {
  const trpc = useTRPC();
  const query = useQuery(trpc.moderation.listSuspendedMembers.queryOptions());
  const [selectedMember, setSelectedMember] = useState<MemberSummary | null>(
    null,
  );

  return (
    <>
      <MemberActionList
        query={query}
        actionLabel="Restore"
        onAction={setSelectedMember}
        emptyState={
          <EmptyState
            icon={UserCheck}
            title="Nobody is suspended"
            message="You can suspend a member from a report about them."
          />
        }
      />
      {selectedMember && (
        <ConfirmActionSheet
          action={createRestoreAction(selectedMember)}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}
