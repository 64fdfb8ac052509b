import { FORMER_MEMBER_NAME } from '@book-lovers/core/members/display-name';
import {
  REPORT_REASON_LABELS,
  type Report,
  type ReportSubject,
} from '@book-lovers/core/moderation/report';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../data/api/api-error';
import { useTRPC } from '../../state/connection/trpc';
import { useShowToast } from '../../ui/overlays/toast';
import { Avatar } from '../../ui/controls/avatar';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/controls/list-row';
import { Text } from '../../ui/controls/text';
import {
  createStylesHook,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../ui/theme';
import { Touchable } from '../../ui/controls/touchable';
import type { ConfirmableAction } from '../people/safety/confirm-action-sheet';
import {
  createAllowTextAction,
  createHideTextAction,
  createRemoveMessageAction,
  createRestoreAction,
  createSuspendAction,
} from './admin-actions';
import { formatTimestamp } from './format-timestamp';
import { RoomMessagesSheet } from './room-messages-sheet';

const SUBJECT_LABELS: Record<ReportSubject, string> = {
  member: 'Name and bio',
  roomMessage: 'Room message',
  groupMessage: 'Group message',
  directMessage: 'Direct message',
  note: 'Note',
  review: 'Review',
  title: 'Title and author',
};

const useStyles = createStylesHook((colors) => ({
  report: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  author: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  names: { flex: 1 },
  evidence: {
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
}));

interface ReportRowProps {
  report: Report;
  onAction: (action: ConfirmableAction) => void;
}

function formatSubject({
  subject,
  bookTitle,
  canRemoveMessage,
  isTextHidden,
  reportedMember,
}: Report): string {
  const isMessageGone = subject.endsWith('Message') && !canRemoveMessage;
  return [
    SUBJECT_LABELS[subject],
    bookTitle,
    isMessageGone && 'removed',
    isTextHidden && 'hidden',
    reportedMember?.isSuspended && 'member suspended',
  ]
    .filter(Boolean)
    .join(' · ');
}

function ReportedAuthor({ report }: { report: Report }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const member = report.reportedMember;
  const fallbackName =
    report.subject === 'title' ? 'A member-made book' : FORMER_MEMBER_NAME;
  const content = (
    <>
      <Avatar member={member} size={40} />
      <View style={styles.names}>
        <Text variant="name">{member?.displayName ?? fallbackName}</Text>
        <Text variant="caption" color="textMuted">
          {formatSubject(report)}
        </Text>
      </View>
    </>
  );

  if (!member || member.isSuspended) {
    return <View style={styles.author}>{content}</View>;
  }
  return (
    <Touchable
      accessibilityHint="Opens their wheel"
      onPress={() =>
        navigation.navigate('MemberWheel', { memberId: member.id })
      }
      style={styles.author}
    >
      {content}
    </Touchable>
  );
}

function ResolveButton({ report }: { report: Report }): ReactNode {
  const trpc = useTRPC();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const mutation = useMutation(
    trpc.moderation.setReportResolved.mutationOptions({
      onError: (error) => showToast({ message: getErrorMessage(error) }),
      onSettled: () =>
        queryClient.invalidateQueries(trpc.moderation.listReports.pathFilter()),
    }),
  );
  return (
    <Button
      label={report.isResolved ? 'Reopen' : 'Resolve'}
      variant="secondary"
      isCompact
      isDisabled={mutation.isPending}
      onPress={() =>
        mutation.mutate({ reportId: report.id, isResolved: !report.isResolved })
      }
    />
  );
}

function RoomMessagesButton({ reportId }: { reportId: number }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Their room messages"
        variant="plain"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RoomMessagesSheet
          reportId={reportId}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ReportActions({ report, onAction }: ReportRowProps): ReactNode {
  const styles = useStyles();
  const member = report.reportedMember;
  return (
    <View style={styles.actions}>
      {report.canRemoveMessage && (
        <Button
          label="Remove message"
          variant="danger"
          isCompact
          onPress={() => onAction(createRemoveMessageAction(report.id))}
        />
      )}
      {report.isTextHidden === false && (
        <Button
          label={`Hide ${report.subject}`}
          variant="danger"
          isCompact
          onPress={() => onAction(createHideTextAction(report))}
        />
      )}
      {report.isTextHidden && (
        <Button
          label={`Allow ${report.subject}`}
          variant="secondary"
          isCompact
          onPress={() => onAction(createAllowTextAction(report))}
        />
      )}
      {member?.isSuspended === false && (
        <Button
          label="Suspend"
          accessibilityLabel={`Suspend ${member.displayName}`}
          variant="danger"
          isCompact
          onPress={() => onAction(createSuspendAction(member))}
        />
      )}
      {member?.isSuspended && (
        <Button
          label="Restore"
          accessibilityLabel={`Restore ${member.displayName}`}
          variant="secondary"
          isCompact
          onPress={() => onAction(createRestoreAction(member))}
        />
      )}
      <ResolveButton report={report} />
      {member && !report.isResolved && (
        <RoomMessagesButton reportId={report.id} />
      )}
    </View>
  );
}

export function ReportRow(props: ReportRowProps): ReactNode {
  const styles = useStyles();
  const { report } = props;
  return (
    <ListRow>
      <View style={styles.report}>
        <Text role="heading" variant="overline" color="shelf">
          {REPORT_REASON_LABELS[report.reason]}
        </Text>
        <ReportedAuthor report={report} />
        <View style={styles.evidence}>
          <Text selectable>{report.reportedText}</Text>
        </View>
        <Text variant="caption" color="textMuted">
          Reported by {report.reporterName ?? FORMER_MEMBER_NAME} on{' '}
          {formatTimestamp(report.createdAt)}
        </Text>
        {report.details !== '' && (
          <Text variant="quote" selectable>
            {report.details}
          </Text>
        )}
        <ReportActions {...props} />
      </View>
    </ListRow>
  );
}
