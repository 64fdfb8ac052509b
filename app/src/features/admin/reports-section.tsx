import { useInfiniteQuery } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/layout/empty-state';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { SCREEN_MARGIN, SPACING } from '../../ui/theme';
import { useTRPC } from '../../state/connection/trpc';
import { PagedList } from '../../components/paged-list';
import {
  ConfirmActionSheet,
  type ConfirmableAction,
} from '../people/safety/confirm-action-sheet';
import { ReportRow } from './report-row';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'resolved', label: 'Resolved' },
] as const;

const EMPTY_STATES = {
  open: {
    title: 'No open reports',
    message: "You'll get a mail when a member sends one.",
  },
  resolved: {
    title: 'No resolved reports',
    message: 'A report stays here for 90 days after it is resolved.',
  },
};

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});

export function ReportsSection(): ReactNode {
  const trpc = useTRPC();
  const [status, setStatus] = useState<'open' | 'resolved'>('open');
  const [action, setAction] = useState<ConfirmableAction | null>(null);
  const query = useInfiniteQuery(
    trpc.moderation.listReports.infiniteQueryOptions(
      { isResolved: status === 'resolved' },
      { getNextPageParam: (page) => page.nextCursor },
    ),
  );

  return (
    <>
      <View style={styles.filter}>
        <SegmentedControl
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      </View>
      <PagedList
        key={status}
        query={query}
        getKey={(report) => String(report.id)}
        renderItem={(report) => (
          <ReportRow report={report} onAction={setAction} />
        )}
        emptyState={<EmptyState icon={Flag} {...EMPTY_STATES[status]} />}
      />
      {action && (
        <ConfirmActionSheet action={action} onClose={() => setAction(null)} />
      )}
    </>
  );
}
