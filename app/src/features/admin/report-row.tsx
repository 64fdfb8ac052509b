import { FORMER_MEMBER_NAME } from '@book-lovers/core/members/display-name';
import {
  REPORT_REASON_LABELS,
  type Report,
  type ReportSubject,
} from '@book-lovers/core/moderation/report';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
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
  createRemoveMessageAction,
  createRestoreAction,
  createSuspendAction,
} from './admin-actions';
import { formatTimestamp } from './format-timestamp';

const SUBJECT_LABELS: Record<ReportSubject, string> = {
  member: 'Name and bio',
  roomMessage: 'Room message',
  directMessage: 'Direct message',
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
  onToggleResolved: () => void;
}

function formatSubject({
  subject,
  canRemoveMessage,
  reportedMember,
}: Report): string {
  const isMessageGone = subject !== 'member' && !canRemoveMessage;
  return [
    SUBJECT_LABELS[subject],
    isMessageGone && 'removed',
    reportedMember?.isSuspended && 'member suspended',
  ]
    .filter(Boolean)
    .join(' · ');
}

function ReportedAuthor({ report }: { report: Report }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const member = report.reportedMember;
  const content = (
    <>
      <Avatar member={member} size={40} />
      <View style={styles.names}>
        <Text variant="name">{member?.displayName ?? FORMER_MEMBER_NAME}</Text>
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

function ReportActions({
  report,
  onAction,
  onToggleResolved,
}: ReportRowProps): ReactNode {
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
      <Button
        label={report.isResolved ? 'Reopen' : 'Resolve'}
        variant="secondary"
        isCompact
        onPress={onToggleResolved}
      />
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
