import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { useQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../ui/controls/icon-button';
import { MenuRow } from '../../../ui/controls/list-row';
import { Sheet } from '../../../ui/overlays/sheet';
import { useTRPC } from '../../../state/connection/trpc';
import { BlockSheet, UnblockSheet } from './block-sheet';
import { ReportSheet } from './report-sheet';

type MenuAction = 'report' | 'block' | 'unblock';

interface ActionsSheetProps {
  member: MemberSummary;
  onSelect: (action: MenuAction) => void;
  onClose: () => void;
}

function ActionsSheet({
  member,
  onSelect,
  onClose,
}: ActionsSheetProps): ReactNode {
  const trpc = useTRPC();
  const blockedMembers = useQuery(
    trpc.moderation.listBlockedMembers.queryOptions(),
  );
  const isBlocked = blockedMembers.data?.some(({ id }) => id === member.id);

  return (
    <Sheet title={member.displayName} onClose={onClose}>
      <View>
        <MenuRow
          label="Report"
          description="Tell the admins about this member"
          icon={Flag}
          onPress={() => onSelect('report')}
        />
        {isBlocked ? (
          <MenuRow
            label="Unblock"
            description="See each other again"
            icon={Ban}
            onPress={() => onSelect('unblock')}
          />
        ) : (
          <MenuRow
            label="Block"
            description="Stop seeing each other"
            icon={Ban}
            color="danger"
            onPress={() => onSelect('block')}
          />
        )}
      </View>
    </Sheet>
  );
}

interface MemberMenuProps {
  member: MemberSummary;
  onBlocked?: () => void;
}

/** A header button that opens Report and Block for another member. */
export function MemberMenu({ member, onBlocked }: MemberMenuProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<MenuAction | 'actions' | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <IconButton
        label="Block or report"
        icon={Ellipsis}
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'actions' && (
        <ActionsSheet
          member={member}
          onSelect={setOpenSheet}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'report' && (
        <ReportSheet
          target={{ kind: 'member', memberId: member.id }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'block' && (
        <BlockSheet
          member={member}
          onBlocked={onBlocked}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'unblock' && (
        <UnblockSheet member={member} onClose={closeSheet} />
      )}
    </>
  );
}
