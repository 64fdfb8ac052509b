import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import { formatBooksCsvFiles } from '@book-lovers/core/exports/books-csv';
import { downloadMemberData } from '@book-lovers/core/exports/member-data';
import { formatCount } from '@book-lovers/core/text/format-count';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LONG_RUNNING_CALL } from '../../../data/api/api-client';
import { getErrorMessage } from '../../../data/api/api-error';
import { useDevices } from '../../../devices/devices-context';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { Text } from '../../../ui/controls/text';
import { createStylesHook, SPACING } from '../../../ui/theme';
import { OfflineNotice } from '../../../components/offline-notice';
import { useTRPCClient } from '../../../state/connection/trpc';
import {
  usePendingChangeCount,
  useSyncWheel,
} from '../../../state/wheel/use-wheel';
import { useWheelContext } from '../../../state/wheel/wheel-provider';

const MIME_TYPES = { csv: 'text/csv', json: 'application/json' };

const useStyles = createStylesHook((colors) => ({
  option: {
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
}));

interface ExportOptionProps {
  title: string;
  description: string;
  extension: keyof typeof MIME_TYPES;
  variant: 'primary' | 'secondary';
  /** What the file would lack at present. */
  warning?: string;
  /** Returns the content of each file. */
  createFiles: () => string[] | Promise<string[]>;
}

function ExportOption({
  title,
  description,
  extension,
  variant,
  warning,
  createFiles,
}: ExportOptionProps): ReactNode {
  const styles = useStyles();
  const { sharing } = useDevices();
  const syncWheel = useSyncWheel();

  const sharer = useMutation({
    mutationFn: ({ content, suffix }: { content: string; suffix: string }) =>
      sharing.shareFile({
        name: `book-lovers-${toLocalDate(new Date())}${suffix}.${extension}`,
        mimeType: MIME_TYPES[extension],
        content,
      }),
  });
  const exporter = useMutation({
    async mutationFn() {
      sharer.reset();
      await syncWheel();
      return createFiles();
    },
    onSuccess([content, ...otherContents]) {
      if (content !== undefined && otherContents.length === 0) {
        sharer.mutate({ content, suffix: '' });
      }
    },
  });
  // The share sheet takes one file at a time, so each part gets a button.
  const parts = exporter.data && exporter.data.length > 1 ? exporter.data : [];
  const error = exporter.error ?? sharer.error;

  return (
    <View style={styles.option}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textMuted">{description}</Text>
      {warning !== undefined && <Notice message={warning} />}
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        label={`Export as ${extension.toUpperCase()}`}
        icon={Download}
        variant={variant}
        isBusy={exporter.isPending}
        onPress={() => exporter.mutate()}
      />
      {parts.length > 0 && (
        <Notice
          message={`Your books fill ${parts.length} files, so that each can be imported again. Save them all.`}
        />
      )}
      {parts.map((content, index) => (
        <Button
          key={index}
          label={`Save part ${index + 1} of ${parts.length}`}
          variant="secondary"
          isDisabled={sharer.isPending}
          onPress={() =>
            sharer.mutate({
              content,
              suffix: `-part-${index + 1}-of-${parts.length}`,
            })
          }
        />
      ))}
    </View>
  );
}

export function ExportScreen(): ReactNode {
  const api = useTRPCClient();
  const { local, scheduler } = useWheelContext().store;
  const pendingChangeCount = usePendingChangeCount();

  /** The device's wheel includes the changes that have not reached the server. */
  function createCsvFiles(): string[] {
    const { entries, checkpoint } = local.state.getState();
    if (checkpoint === null) {
      // The first sync has failed, so the device does not have the wheel.
      throw scheduler.state.getState().error;
    }
    return formatBooksCsvFiles(entries.values());
  }

  async function createJsonFiles(): Promise<string[]> {
    const content = await downloadMemberData(
      (cursor) =>
        api.exports.getExportPage.query({ cursor }, LONG_RUNNING_CALL),
      new Date(),
    );
    return [content];
  }

  return (
    <Screen title="Export" isScrollable>
      <OfflineNotice detail="The CSV has your wheel as this device last saw it. The JSON needs a connection." />
      <ExportOption
        title="Your books"
        description="Every book, with its reads, rating, review, note and tags. The file opens in a spreadsheet, has Goodreads' column names, and can be imported here again."
        extension="csv"
        variant="primary"
        createFiles={createCsvFiles}
      />
      <ExportOption
        title="All your data"
        description="Your profile, settings and books, with your conversations, room messages, groups, the people you follow, feedback and reports."
        extension="json"
        variant="secondary"
        warning={
          pendingChangeCount > 0
            ? `This file won't include ${formatCount(pendingChangeCount, 'change')} still waiting to sync. The CSV will.`
            : undefined
        }
        createFiles={createJsonFiles}
      />
      <Text variant="caption" color="textMuted">
        Both files include your private books and notes, so take care where you
        send them.
      </Text>
    </Screen>
  );
}
